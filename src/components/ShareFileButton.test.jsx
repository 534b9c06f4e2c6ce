import { waitFor } from '@testing-library/react-native';
import Printer from 'lucide-react-native/icons/printer';
import { renderScreen, server } from '../../jest/renderScreen';
import { expectText, pressControl } from '../../jest/userActions';
import { ShareFileButton } from './ShareFileButton';

// Node has no FileReader, so a response's text stands in for its blob.
jest.mock('../utils/blobs', () => ({ readAsText: async text => text }));

const PDF_HEADERS = {
  'content-type': 'application/pdf',
  'content-disposition': 'attachment; filename=IE-2027-0001.pdf',
};

function renderButton() {
  return renderScreen(() => (
    <ShareFileButton icon={Printer} label="Yazdır" path="/documents/1" />
  )).services.files;
}

test("the file is shared under the server's name", async () => {
  server.onGet('/documents/1').reply(200, '%PDF', PDF_HEADERS);
  const { shareFile } = renderButton();
  await pressControl('Yazdır');

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith({
      name: 'IE-2027-0001.pdf',
      type: 'application/pdf',
      blob: '%PDF',
    }),
  );
});

test("a refusal shows the server's reason and shares nothing", async () => {
  server.onGet('/documents/1').reply(403, '{"code": "module_required"}');
  const { shareFile } = renderButton();
  await pressControl('Yazdır');

  await expectText('Bu işlem için yetkiniz yok');
  expect(shareFile).not.toHaveBeenCalled();
});

test('a failed download can be retried', async () => {
  server.onGet('/documents/1').replyOnce(502, '<html>');
  server.onGet('/documents/1').reply(200, '%PDF', PDF_HEADERS);
  const { shareFile } = renderButton();
  await pressControl('Yazdır');
  await pressControl('Tekrar dene');

  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
});

test('a failure of the share sheet is reported', async () => {
  server.onGet('/documents/1').reply(200, '%PDF', PDF_HEADERS);
  renderButton().shareFile.mockRejectedValue(new Error('ENOSPC'));
  await pressControl('Yazdır');

  await expectText('Dosya paylaşılamadı');
});
