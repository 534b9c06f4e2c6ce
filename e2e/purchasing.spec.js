import { createProduct, getStockQty } from './support/api';
import { getField, getText, openApp, tap } from './support/app';
import { choosePhoto } from './support/device';
import { expect, test } from './support/fixtures';
import { createPurchase } from './support/supplyOrders';

const AFTER_REQUEST_TIMEOUT_MS = 25000;

async function openPurchase(page, api) {
  await openApp(page, api);
  await tap(page, /^Satın Alma/);
  await tap(page, /Örnek Sac Ticaret/);
}

test('receiving 40 of 100 posts the stock and keeps the photo', async ({
  page,
  api,
}) => {
  const product = await createProduct(api);
  await openApp(page, api);
  await tap(page, /^Satın Alma/);
  await tap(page, 'Yeni sipariş');
  await tap(page, 'Tedarikçi');
  await tap(page, 'Yeni tedarikçi');
  await getField(page, 'Firma adı').fill('Örnek Sac Ticaret');
  await tap(page.getByRole('dialog'), 'Kaydet');
  await tap(page, 'Ürün ekle');
  await tap(page, /DKP Sac/);
  await getField(page, 'Miktar').fill('100');
  await getField(page, 'Birim fiyat').fill('28,45');
  await tap(page, 'Kaydet');

  await tap(page, 'Mal kabul');
  await getField(page, 'Gelen: DKP Sac').fill('40');
  await choosePhoto(page);
  await tap(page, 'Teslim al');
  await tap(page, 'Tamam');

  await expect(getText(page, 'Kısmi teslim')).toBeVisible();
  await expect(getText(page, /^Mal kabul · MK-/)).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Fotoğraf 1' })).toBeVisible();
  expect(await getStockQty(api, product)).toBe('40');
});

test('a receipt retried after a timeout posts once', async ({ page, api }) => {
  const purchase = await createPurchase(api);
  await openPurchase(page, api);
  // The server gets the first request, and the app never gets its response.
  await page.route('**/receive', route => route.fetch(), { times: 1 });
  await tap(page, 'Tümünü al');
  await tap(page, 'Teslim al');
  await expect(getText(page, 'Sunucu zamanında yanıt vermedi')).toBeVisible({
    timeout: AFTER_REQUEST_TIMEOUT_MS,
  });
  expect(await getStockQty(api, purchase.lines[0].product)).toBe('100');

  await tap(page, 'Tekrar dene');

  await expect(getText(page, 'Mal kabul kaydedildi')).toBeVisible();
  const { deliveries } = await api.get(`/purchases/${purchase.id}`);
  expect(deliveries).toHaveLength(1);
});

test('part of an overweight receipt can be returned', async ({ page, api }) => {
  const purchase = await createPurchase(api);
  await openPurchase(page, api);
  await tap(page, 'Mal kabul');
  await getField(page, 'Gelen: DKP Sac').fill('104,5');
  await tap(page, 'Siparişi artır: 104,5 kg');
  await tap(page, 'Teslim al');
  await tap(page, 'Tamam');

  await tap(page, /^Ters kayıt: MK-/);
  await getField(page, 'DKP Sac (kg)').fill('10');
  await getField(page, 'Neden').fill('Paslı çıktı');
  await tap(page, 'Geri al');
  await expect(getText(page, 'Ters kayıt yapıldı')).toBeVisible();

  expect(await getStockQty(api, purchase.lines[0].product)).toBe('94.5');
});
