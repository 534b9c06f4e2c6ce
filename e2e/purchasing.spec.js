import { createProduct, getStockQty } from './support/api';
import { getField, getText, openApp, tapControl } from './support/app';
import { choosePhoto } from './support/device';
import { expect, test } from './support/fixtures';
import { createPurchase } from './support/supplyOrders';

const AFTER_REQUEST_TIMEOUT_MS = 25000;

async function openPurchase(page, api) {
  await openApp(page, api);
  await tapControl(page, /^Satın Alma/);
  await tapControl(page, /Örnek Sac Ticaret/);
}

test('receiving 40 of 100 posts the stock and keeps the photo', async ({
  page,
  api,
}) => {
  const product = await createProduct(api);
  await openApp(page, api);
  await tapControl(page, /^Satın Alma/);
  await tapControl(page, 'Yeni sipariş');
  await tapControl(page, 'Tedarikçi');
  await tapControl(page, 'Yeni tedarikçi');
  await getField(page, 'Firma adı').fill('Örnek Sac Ticaret');
  await tapControl(page.getByRole('dialog'), 'Kaydet');
  await tapControl(page, 'Ürün ekle');
  await tapControl(page, /DKP Sac/);
  await getField(page, 'Miktar').fill('100');
  await getField(page, 'Birim fiyat').fill('28,45');
  await tapControl(page, 'Kaydet');

  await tapControl(page, 'Mal kabul');
  await getField(page, 'Gelen: DKP Sac').fill('40');
  await choosePhoto(page);
  await tapControl(page, 'Teslim al');
  await tapControl(page, 'Tamam');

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
  await tapControl(page, 'Tümünü al');
  await tapControl(page, 'Teslim al');
  await expect(getText(page, 'Sunucu zamanında yanıt vermedi')).toBeVisible({
    timeout: AFTER_REQUEST_TIMEOUT_MS,
  });
  expect(await getStockQty(api, purchase.lines[0].product)).toBe('100');

  await tapControl(page, 'Tekrar dene');

  await expect(getText(page, 'Mal kabul kaydedildi')).toBeVisible();
  const { deliveries } = await api.get(`/purchases/${purchase.id}`);
  expect(deliveries).toHaveLength(1);
});

test('part of an overweight receipt can be returned', async ({ page, api }) => {
  const purchase = await createPurchase(api);
  await openPurchase(page, api);
  await tapControl(page, 'Mal kabul');
  await getField(page, 'Gelen: DKP Sac').fill('104,5');
  await tapControl(page, 'Siparişi artır: 104,5 kg');
  await tapControl(page, 'Teslim al');
  await tapControl(page, 'Tamam');

  await tapControl(page, /^Ters kayıt: MK-/);
  await getField(page, 'DKP Sac (kg)').fill('10');
  await getField(page, 'Neden').fill('Paslı çıktı');
  await tapControl(page, 'Geri al');
  await expect(getText(page, 'Ters kayıt yapıldı')).toBeVisible();

  expect(await getStockQty(api, purchase.lines[0].product)).toBe('94.5');
});
