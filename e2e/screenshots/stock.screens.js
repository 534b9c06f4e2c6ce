import { createProduct } from '../support/api';
import { getField, openApp, tap } from '../support/app';
import { scanValue } from '../support/device';
import { test } from '../support/fixtures';
import {
  capture,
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
  await tap(page, 'Tüm depolar');
  await capture(page, 'stock-warehouse-filter');
  await captureStates(page, 'stock-movements', 'Stock', { tab: 'movements' });
  await captureRoute(page, 'stock-counts', 'Stock', { tab: 'counts' });
  await page
    .getByRole('button', { name: /Ana Depo.*fark/ })
    .first()
    .click();
  await capture(page, 'stock-count-document');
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
  await tap(page, 'Düzelt');
  await tap(page, 'Açılış stoku', 'radio');
  await tap(page, 'Giriş', 'radio');
  await getField(page, /^Miktar/).fill('40');
  await capture(page, 'stock-adjustment');
  await tap(page, 'Stoku düzelt');
  await capture(page, 'stock-adjustment-result');

  await openRoute(page, 'ProductDetail', { id: product.id });
  await tap(page, 'Transfer');
  await getField(page, /^Miktar/).fill('200');
  await tap(page, 'Transfer et');
  await page.getByRole('alert').getByText('Stok yetersiz').waitFor();
  await tap(page, 'İletiyi gizle');
  await capture(page, 'stock-transfer-shortfall');
  await getField(page, /^Miktar/).fill('36,5');
  await tap(page, 'Transfer et');
  await capture(page, 'stock-transfer-result');
  await tap(page, 'Belgeyi aç');
  await capture(page, 'stock-document');
  await tap(page, 'Ters kayıt yap');
  await capture(page, 'stock-document-reversal');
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
  await tap(page, 'Sayılanlar', 'tab');
  await capture(page, 'stock-count-review-empty');
  await tap(page, 'Saymaya başla');
  await tap(page, /DKP Sac/);
  await getField(page, 'Sayılan miktar').fill('921');
  await capture(page, 'stock-count-entry');
  await tap(page, 'Kaydet');
  await capture(page, 'stock-count-products');
  await tap(page, 'QR okut');
  await capture(page, 'stock-count-scanner');
  await scanValue(page, bolt.qrValue);
  await getField(page, 'Sayılan miktar').fill('216');
  await capture(page, 'stock-count-scanner-entry');
  await tap(page, 'Kaydet');
  await tap(page, 'Tamam');
  await tap(page, 'Gözden geçir');
  await capture(page, 'stock-count-review');
  await api.post('/stock/counts', {
    warehouseId: api.warehouseId,
    lines: [{ productId: sheet.id, basedOnQty: '927.5', countedQty: '900' }],
  });
  await tap(page, 'Sayımı kesinleştir');
  await tap(page, 'İletiyi gizle');
  await capture(page, 'stock-count-recount');
  await captureRoute(page, 'stock-count-draft', 'Stock', { tab: 'counts' });
});
