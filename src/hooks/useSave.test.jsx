import { screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../jest/fakeServices';
import { renderScreen, server } from '../../jest/renderScreen';
import { expectText, pressControl } from '../../jest/userActions';
import { WarehouseFormScreen } from '../screens/Warehouses/WarehouseFormScreen';
import { useConnectionStore } from '../store/connectionStore';

async function submitForm(services) {
  renderScreen(WarehouseFormScreen, { services });
  await userEvent.paste(screen.getByLabelText('Depo adı'), 'Boyahane');
  await pressControl('Kaydet');
}

test('a retry after a timeout sends the same idempotency key', async () => {
  server.onPost('/warehouses').timeoutOnce();
  server.onPost('/warehouses').reply(201, { id: 'warehouse-1' });
  await submitForm();
  await pressControl('Tekrar dene');
  await screen.findByText('route: Home');

  const keys = server.history.post.map(
    ({ headers }) => headers['Idempotency-Key'],
  );
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a reused key reports that the first attempt was saved', async () => {
  server.onPost('/warehouses').reply(422, {
    code: 'idempotency_key_reused',
    details: { response: { id: 'warehouse-1' } },
  });
  await submitForm();

  await expectText(/İlk denemeniz kaydedilmiş/);
});

test('a field error of the server appears beside its field', async () => {
  server.onPost('/warehouses').reply(422, {
    code: 'validation_failed',
    details: { fields: { name: 'too_long' } },
  });
  await submitForm();

  await expectText('Metin çok uzun');
});

test('a valid attempt removes the message of an invalid one', async () => {
  server.onPost('/warehouses').reply(() => new Promise(() => {}));
  renderScreen(WarehouseFormScreen);
  await pressControl('Kaydet');
  await screen.findByText('İşaretli alanları kontrol edin');
  await userEvent.paste(screen.getByLabelText('Depo adı'), 'Boyahane');
  await pressControl('Kaydet');

  expect(screen.queryByText('İşaretli alanları kontrol edin')).toBeNull();
});

test('a save without a network is refused before any request', async () => {
  useConnectionStore.setState({ hasNetwork: false });
  await submitForm();

  await screen.findByText('Çevrimdışıyken kayıt yapılamaz');
  expect(server.history.post).toEqual([]);
});

test('a form stays open while its save is pending', async () => {
  server.onPost('/warehouses').reply(() => new Promise(() => {}));
  await submitForm();
  await pressControl('Geri');

  expect(screen.queryByText(/route: Home|Değişiklikler/)).toBeNull();
});

describe('a form that is entered again', () => {
  const EARLIER_SAVE_TITLE = 'Yanıt alınamayan önceki işleminiz kaydedilmiş';

  /** Submits a form, restarts the app once firstMessage shows, and submits it again. */
  async function submitTwice(firstMessage, outcome) {
    const services = createFakeServices();
    server.onPost('/warehouses').reply(201, { id: 'warehouse-1' });
    server.onPost('/me/saves/resolve').reply(200, outcome);
    await submitForm(services);
    await screen.findByText(firstMessage);
    screen.unmount();
    server.resetHistory();
    await submitForm(services);
  }

  function submitAfterTimeout(outcome) {
    server.onPost('/warehouses').timeoutOnce();
    return submitTwice('Tekrar dene', outcome);
  }

  function listPostedUrls() {
    return server.history.post.map(({ url }) => url);
  }

  test('names the document that a timed-out save created', async () => {
    await submitAfterTimeout({ isSaved: true, no: 'TH-2026-0003' });

    await expectText(/^TH-2026-0003/);
  });

  test('is not sent by a second tap after that warning', async () => {
    await submitAfterTimeout({ isSaved: true, no: null });
    await screen.findByText(EARLIER_SAVE_TITLE);
    await pressControl('Kaydet');
    await screen.findByText(EARLIER_SAVE_TITLE);

    expect(listPostedUrls()).toEqual(['/me/saves/resolve']);
  });

  test('is sent once the user says that it is another record', async () => {
    await submitAfterTimeout({ isSaved: true, no: null });
    await pressControl('Bu farklı bir kayıt, kaydet');

    await expectText('route: Home');
  });

  test('is sent without a question if the timed-out save was lost', async () => {
    await submitAfterTimeout({ isSaved: false, no: null });

    await expectText('route: Home');
  });

  test('resolves nothing after a refusal', async () => {
    server.onPost('/warehouses').replyOnce(409, { code: 'duplicate_name' });
    await submitTwice('Bu ad zaten kullanılıyor');
    await screen.findByText('route: Home');

    expect(listPostedUrls()).toEqual(['/warehouses']);
  });

  test('resolves nothing after a success', async () => {
    await submitTwice('route: Home');
    await screen.findByText('route: Home');

    expect(listPostedUrls()).toEqual(['/warehouses']);
  });
});
