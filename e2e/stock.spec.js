import { createProduct, getStockQty } from './support/api';
import { getField, getText, openApp, tap } from './support/app';
import { scanValue } from './support/device';
import { expect, test } from './support/fixtures';

async function fillTransfer(page, qty) {
  await tap(page, 'Transfer');
  await tap(page, 'Çıkış deposu');
  await tap(page, 'Ana Depo');
  await tap(page, 'Giriş deposu');
  await tap(page, 'Boyahane');
  await tap(page, 'Ürün ekle');
  await tap(page, /DKP Sac/);
  await getField(page, 'Miktar: DKP Sac').fill(qty);
}

async function enterCount(page, qty) {
  await getField(page, 'Sayılan miktar').fill(qty);
  await tap(page, 'Kaydet');
}

async function openCounts(page) {
  await tap(page, 'Stok');
  await tap(page, 'Sayım', 'tab');
}

test('acceptance 11: offline, Stock shows cached data and refuses a transfer', async ({
  page,
  api,
}) => {
  await api.post('/warehouses', { name: 'Boyahane' });
  await createProduct(api, { stock: '186.5' });
  await openApp(page, api);
  await page.waitForFunction(
    () =>
      Object.entries(localStorage).filter(
        ([key, value]) =>
          key.includes('"warehouses"') || value.includes('downloadedAt'),
      ).length === 3,
  );
  await page.context().setOffline(true);

  await tap(page, 'Stok');
  await expect(getText(page, /^Bağlantı yok/)).toBeVisible();
  await expect(getText(page, '186,5 kg')).toBeVisible();
  await fillTransfer(page, '5');
  await tap(page, 'Transfer et');

  await expect(getText(page, 'Çevrimdışıyken kayıt yapılamaz')).toBeVisible();
  expect((await api.get('/stock/movements?type=transfer')).items).toEqual([]);
});

test('12.5 typed without a comma transfers 12,5', async ({ page, api }) => {
  await api.post('/warehouses', { name: 'Boyahane' });
  await createProduct(api, { stock: '200' });
  await openApp(page, api);
  await tap(page, 'Stok');

  await fillTransfer(page, '12.5');
  await tap(page, 'Transfer et');
  await tap(page, 'Tamam');
  await tap(page, 'Tüm depolar');
  await tap(page, 'Boyahane', 'radio');

  await expect(getText(page, '12,5 kg')).toBeVisible();
});

test('a count survives a restart, and keeps a movement made meanwhile', async ({
  page,
  api,
}) => {
  const sheet = await createProduct(api, { stock: '927.5' });
  const bolt = await createProduct(api, {
    code: 'HM-002',
    name: 'Cıvata',
    unit: 'pcs',
    stock: '100',
  });
  await openApp(page, api);
  await openCounts(page);
  await tap(page, 'Yeni sayım');
  await tap(page, 'QR okut');
  await scanValue(page, sheet.qrValue);
  await enterCount(page, '921');
  await scanValue(page, bolt.qrValue);
  await enterCount(page, '98');

  await page.reload();
  await api.post('/stock/movements', {
    type: 'adjust',
    warehouseId: api.warehouseId,
    reason: 'İç kullanım',
    lines: [{ productId: bolt.id, qty: '-10' }],
  });
  await openCounts(page);
  await tap(page, 'Sayıma devam et');
  await tap(page, 'Gözden geçir');
  await tap(page, 'Sayımı kesinleştir');
  await tap(page, /Cıvata.*Yeniden sayın/);
  await enterCount(page, '88');
  await tap(page, 'Sayımı kesinleştir');

  await expect(getText(page, 'Sayım kaydedildi')).toBeVisible();
  expect(await getStockQty(api, sheet)).toBe('921');
  expect(await getStockQty(api, bolt)).toBe('88');
});
