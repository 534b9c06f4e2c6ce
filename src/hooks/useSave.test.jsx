import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen, server } from '../../jest/renderScreen';
import { expectText, press } from '../../jest/userActions';
import { WarehouseFormScreen } from '../screens/Warehouses/WarehouseFormScreen';
import { useConnectionStore } from '../store/connectionStore';

async function submitForm() {
  renderScreen(WarehouseFormScreen);
  await userEvent.paste(screen.getByLabelText('Depo adı'), 'Boyahane');
  await press('Kaydet');
}

test('a retry after a timeout sends the same idempotency key', async () => {
  server.onPost('/warehouses').timeoutOnce();
  server.onPost('/warehouses').reply(201, { id: 'warehouse-1' });
  await submitForm();
  await press('Tekrar dene');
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

test('a save without a network is refused before any request', async () => {
  useConnectionStore.setState({ hasNetwork: false });
  await submitForm();

  await screen.findByText('Çevrimdışıyken kayıt yapılamaz');
  expect(server.history.post).toEqual([]);
});
