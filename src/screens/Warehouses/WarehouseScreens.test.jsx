import { screen, userEvent } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { WarehouseFormScreen } from './WarehouseFormScreen';
import { WarehouseListScreen } from './WarehouseListScreen';

test('the list marks an inactive warehouse', async () => {
  const warehouse = { id: 'warehouse-1', name: 'Eski Depo', active: false };
  server.onGet('/warehouses').reply(200, buildPage([warehouse]));
  renderScreen(WarehouseListScreen);

  expect(await screen.findByText('Pasif')).toBeOnTheScreen();
});

test('the list shows the no-permission state on 403', async () => {
  server.onGet('/warehouses').reply(403, { code: 'module_required' });
  renderScreen(WarehouseListScreen);

  expect(
    await screen.findByText('Bu bölüm için yetkiniz yok'),
  ).toBeOnTheScreen();
});

test('a blank name shows a message and sends nothing', async () => {
  renderScreen(WarehouseFormScreen);
  await userEvent.press(screen.getByRole('button', { name: 'Kaydet' }));

  expect(await screen.findByText('Bu alanı doldurun')).toBeOnTheScreen();
  expect(server.history.post).toEqual([]);
});
