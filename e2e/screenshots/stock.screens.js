import { createProduct } from '../support/api';
import { getField, openApp, tapControl } from '../support/app';
import { scanValue } from '../support/device';
import { test } from '../support/fixtures';
import {
  captureScreen,
  captureRoute,
  captureStates,
  openDemo,
  openRoute,
} from './capture';

const LONG_NAME =
  'Paslanmaz Çelik Delikli Sac 304 Kalite 1500×3000 mm Folyolu Özel Kesim Levha Seri';

test('stock lists', async ({ page }) => {
  await openDemo(page);
  await captureRoute(page, 'stock-balances', 'Stock');
  await tapControl(page, 'Tüm depolar');
  await captureScreen(page, 'stock-warehouse-filter');
  await captureStates(page, 'stock-movements', 'Stock', { tab: 'movements' });
  await captureRoute(page, 'stock-counts', 'Stock', { tab: 'counts' });
  await page
    .getByRole('button', { name: /Ana Depo.*fark/ })
    .first()
    .click();
  await captureScreen(page, 'stock-count-document');
  await captureRoute(page, 'stock-count-warehouse', 'StockCount');
});

test('stock empty states', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'stock-empty', 'Stock');
  await captureRoute(page, 'stock-empty-movements', 'Stock', {
    tab: 'movements',
  });
  await captureRoute(page, 'stock-empty-counts', 'Stock', { tab: 'counts' });
  await captureRoute(page, 'stock-empty-transfer', 'StockTransfer');
});

test('stock postings', async ({ page, api }) => {
  await api.post('/warehouses', { name: 'Üretim Sahası' });
  const product = await createProduct(api, { stock: '186.5' });
  const longProduct = await createProduct(api, {
    code: 'HM-002',
    name: LONG_NAME,
    criticalLevel: '999999999',
    stock: '123456789.125',
  });
  await openApp(page, api);
  await captureRoute(page, 'stock-long-balances', 'Stock');
  await captureRoute(page, 'stock-long-movements', 'Stock', {
    tab: 'movements',
  });
  await captureRoute(page, 'stock-long-product', 'ProductDetail', {
    id: longProduct.id,
  });
  await tapControl(page, 'Düzelt');
  await tapControl(page, 'Açılış stoku', 'radio');
  await tapControl(page, 'Giriş', 'radio');
  await getField(page, /^Miktar/).fill('40');
  await captureScreen(page, 'stock-adjustment');
  await tapControl(page, 'Stoku düzelt');
  await captureScreen(page, 'stock-adjustment-result');

  await openRoute(page, 'ProductDetail', { id: product.id });
  await tapControl(page, 'Transfer');
  await getField(page, /^Miktar/).fill('200');
  await tapControl(page, 'Transfer et');
  await page.getByRole('alert').getByText('Stok yetersiz').waitFor();
  await tapControl(page, 'İletiyi gizle');
  await captureScreen(page, 'stock-transfer-shortfall');
  await getField(page, /^Miktar/).fill('36,5');
  await tapControl(page, 'Transfer et');
  await captureScreen(page, 'stock-transfer-result');
  await tapControl(page, 'Belgeyi aç');
  await captureScreen(page, 'stock-document');
  await tapControl(page, 'Ters kayıt yap');
  await captureScreen(page, 'stock-document-reversal');
});

test('stock count', async ({ page, api }) => {
  const sheet = await createProduct(api, { stock: '927.5' });
  const bolt = await createProduct(api, {
    code: 'HM-002',
    name: 'Cıvata M8×20',
    unit: 'pcs',
    stock: '216',
  });
  await createProduct(api, { code: 'HM-003', name: LONG_NAME, stock: '12' });
  await openApp(page, api);
  await openRoute(page, 'StockCount');
  await tapControl(page, 'Sayılanlar', 'tab');
  await captureScreen(page, 'stock-count-review-empty');
  await tapControl(page, 'Saymaya başla');
  await tapControl(page, /DKP Sac/);
  await getField(page, 'Sayılan miktar').fill('921');
  await captureScreen(page, 'stock-count-entry');
  await tapControl(page, 'Kaydet');
  await captureScreen(page, 'stock-count-products');
  await tapControl(page, 'QR okut');
  await captureScreen(page, 'stock-count-scanner');
  await scanValue(page, bolt.qrValue);
  await getField(page, 'Sayılan miktar').fill('216');
  await captureScreen(page, 'stock-count-scanner-entry');
  await tapControl(page, 'Kaydet');
  await tapControl(page, 'Tamam');
  await tapControl(page, 'Gözden geçir');
  await captureScreen(page, 'stock-count-review');
  await api.post('/stock/counts', {
    warehouseId: api.warehouseId,
    lines: [{ productId: sheet.id, basedOnQty: '927.5', countedQty: '900' }],
  });
  await tapControl(page, 'Sayımı kesinleştir');
  await tapControl(page, 'İletiyi gizle');
  await captureScreen(page, 'stock-count-recount');
  await captureRoute(page, 'stock-count-draft', 'Stock', { tab: 'counts' });
});
