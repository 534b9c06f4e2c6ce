import { screen } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { expectText, pressControl } from '../../../jest/userActions';
import { WarehouseFormScreen } from './WarehouseFormScreen';
import { WarehouseListScreen } from './WarehouseListScreen';

function renderForm(values) {
  const warehouse = { id: 'warehouse-1', name: 'Ana Depo', active: true };
  server
    .onGet('/warehouses/warehouse-1')
    .reply(200, { ...warehouse, ...values });
  renderScreen(WarehouseFormScreen, { params: { id: warehouse.id } });
}

test('the list marks an inactive warehouse', async () => {
  const warehouse = { id: 'warehouse-1', name: 'Eski Depo', active: false };
  server.onGet('/warehouses').reply(200, buildPage([warehouse]));
  renderScreen(WarehouseListScreen);

  await expectText('Pasif');
});

test('the list shows the no-permission state on 403', async () => {
  server.onGet('/warehouses').reply(403, { code: 'module_required' });
  renderScreen(WarehouseListScreen);

  await expectText('Bu bölüm için yetkiniz yok');
});

test('a blank name shows a message and sends nothing', async () => {
  renderScreen(WarehouseFormScreen);
  await pressControl('Kaydet');

  await expectText('Bu alanı doldurun');
  expect(server.history.post).toEqual([]);
});

test('a warehouse with stock cannot be deactivated', async () => {
  renderForm({ hasStock: true });

  expect(await screen.findByRole('switch')).toBeDisabled();
});

test('an empty warehouse can be deactivated', async () => {
  renderForm({ hasStock: false });

  await pressControl('Aktif', 'switch');

  expect(screen.getByRole('switch')).not.toBeChecked();
});
