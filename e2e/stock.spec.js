import { createProduct, getStockQty } from './support/api';
import { getField, getText, openApp, tapControl } from './support/app';
import { scanValue } from './support/device';
import { expect, test } from './support/fixtures';

async function fillTransfer(page, qty) {
  await tapControl(page, 'Transfer');
  await tapControl(page, 'Çıkış deposu');
  await tapControl(page, 'Ana Depo');
  await tapControl(page, 'Giriş deposu');
  await tapControl(page, 'Boyahane');
  await tapControl(page, 'Ürün ekle');
  await tapControl(page, /DKP Sac/);
  await getField(page, 'Miktar: DKP Sac').fill(qty);
}

async function enterCount(page, qty) {
  await getField(page, 'Sayılan miktar').fill(qty);
  await tapControl(page, 'Kaydet');
}

async function openCounts(page) {
  await tapControl(page, 'Stok');
  await tapControl(page, 'Sayım', 'tab');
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

  await tapControl(page, 'Stok');
  await expect(getText(page, /^Bağlantı yok/)).toBeVisible();
  await expect(getText(page, '186,5 kg')).toBeVisible();
  await fillTransfer(page, '5');
  await tapControl(page, 'Transfer et');

  await expect(getText(page, 'Çevrimdışıyken kayıt yapılamaz')).toBeVisible();
  expect((await api.get('/stock/movements?type=transfer')).items).toEqual([]);
});

test('12.5 typed without a comma transfers 12,5', async ({ page, api }) => {
  await api.post('/warehouses', { name: 'Boyahane' });
  await createProduct(api, { stock: '200' });
  await openApp(page, api);
  await tapControl(page, 'Stok');

  await fillTransfer(page, '12.5');
  await tapControl(page, 'Transfer et');
  await tapControl(page, 'Tamam');
  await tapControl(page, 'Tüm depolar');
  await tapControl(page, 'Boyahane', 'radio');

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
  await tapControl(page, 'Yeni sayım');
  await tapControl(page, 'QR okut');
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
  await tapControl(page, 'Sayıma devam et');
  await tapControl(page, 'Gözden geçir');
  await tapControl(page, 'Sayımı kesinleştir');
  await tapControl(page, /Cıvata.*Yeniden sayın/);
  await enterCount(page, '88');
  await tapControl(page, 'Sayımı kesinleştir');

  await expect(getText(page, 'Sayım kaydedildi')).toBeVisible();
  expect(await getStockQty(api, sheet)).toBe('921');
  expect(await getStockQty(api, bolt)).toBe('88');
});
