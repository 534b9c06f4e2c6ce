import { screen } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { expectText, pressControl } from '../../../jest/userActions';
import { WarehouseFormScreen } from './WarehouseFormScreen';
import { WarehouseListScreen } from './WarehouseListScreen';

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

test.each([
  ['with stock', true],
  ['without stock', false],
])('the switch of a warehouse %s has disabled: %s', async (_, hasStock) => {
  const warehouse = { id: 'warehouse-1', name: 'Ana Depo', active: true };
  server
    .onGet('/warehouses/warehouse-1')
    .reply(200, { ...warehouse, hasStock });
  renderScreen(WarehouseFormScreen, { params: { id: warehouse.id } });

  expect(
    await screen.findByRole('switch', { disabled: hasStock }),
  ).toBeChecked();
});
