import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { files } from './files';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: jest.fn(),
    unlink: jest.fn(),
    mkdir: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('../utils/blobs', () => ({
  readAsDataUrl: async blob => `data:application/pdf;base64,${blob.base64}`,
}));

const DOCUMENT = { uri: 'content://1', name: 'a.csv', type: null, size: 9 };
const PDF = {
  name: 'İş.pdf',
  type: 'application/pdf',
  blob: { base64: 'JVBERg==' },
};

afterEach(() => jest.resetAllMocks());

test('a picked file is a local copy that multipart can send', async () => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/a.csv' },
  ]);

  expect(await files.pickFile()).toEqual({
    uri: 'file:///cache/a.csv',
    name: 'a.csv',
    type: 'application/octet-stream',
    size: 9,
  });
});

test('a file that cannot be copied is an error', async () => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'EIO' }]);

  await expect(files.pickFile()).rejects.toMatchObject({
    code: 'file_unavailable',
  });
});

test('cancelling the picker gives null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await files.pickFile()).toBeNull();
});

test('a shared blob is written to the cache under its name', async () => {
  await files.shareFile(PDF);

  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/cache/shared/İş.pdf',
    'JVBERg==',
    'base64',
  );
});

test('the share sheet gets an encoded URL, and may be dismissed', async () => {
  await files.shareFile(PDF);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/%C4%B0%C5%9F.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('sharing removes the previously shared file', async () => {
  BlobUtil.fs.exists.mockResolvedValue(true);
  await files.shareFile(PDF);

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/shared');
});
