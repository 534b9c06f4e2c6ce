import { randomUUID } from 'node:crypto';
import { createProduct } from '../support/api';
import { getField, openApp, tapControl } from '../support/app';
import { test } from '../support/fixtures';
import { captureScreen, captureRoute, openDemo, openRoute } from './capture';

async function capturePicker(page, name, buttonName) {
  await tapControl(page, buttonName);
  await captureScreen(page, `picker-${name}`);
  await tapControl(page, 'Kapat');
}

test('pickers', async ({ page }) => {
  const api = await openDemo(page);
  await openRoute(page, 'PurchaseForm');
  await capturePicker(page, 'account', 'Tedarikçi');
  await capturePicker(page, 'product', 'Ürün ekle');
  await tapControl(page, /^Giriş deposu/);
  await captureScreen(page, 'picker-warehouse');
  const { items } = await api.get('/operation-cards');
  await openRoute(page, 'OperationCard', { id: items[0].id });
  await capturePicker(page, 'person', /^Operatör/);
  await capturePicker(page, 'machine', /^Makine: /);
});

test('pickers of a new company', async ({ page, api }) => {
  await openApp(page, api);
  await openRoute(page, 'OrderForm');
  await capturePicker(page, 'account-empty', 'Müşteri');
  await capturePicker(page, 'product-empty', 'Ürün ekle');
  await openRoute(page, 'FaultReport');
  await capturePicker(page, 'machine-empty', 'Makine');
});

test('states that every screen shares', async ({ page, api }) => {
  await createProduct(api, { stock: '186.5' });
  await openApp(page, api);
  await openRoute(page, 'Products');
  await page.getByPlaceholder('Ürün adı veya kodu').fill('vida');
  await page.getByText('Aramayı veya filtreleri değiştirin.').waitFor();
  await captureScreen(page, 'state-no-results');
  await captureRoute(page, 'state-not-found', 'OrderDetail', {
    id: randomUUID(),
  });

  await openRoute(page, 'WarehouseForm');
  await getField(page, 'Depo adı').fill('Hurda Deposu');
  await page.context().setOffline(true);
  await tapControl(page, 'Kaydet');
  await captureScreen(page, 'state-offline-save');
  await page.context().setOffline(false);

  await openDemo(page, 'planner');
  await captureRoute(page, 'state-no-permission', 'Orders');
});

test('a save whose response is lost', async ({ page, api }) => {
  async function saveWarehouse() {
    await openRoute(page, 'WarehouseForm');
    await getField(page, 'Depo adı').fill('Hurda Deposu');
    await tapControl(page, 'Kaydet');
  }

  await openApp(page, api);
  await page.route(
    '**/api/warehouses',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await saveWarehouse();
  await page.getByText('Tekrar dene').waitFor();
  await captureScreen(page, 'state-save-failed');
  await page.reload();
  await saveWarehouse();
  await page.getByText('Bu farklı bir kayıt, kaydet').waitFor();
  await captureScreen(page, 'state-earlier-save');
});
