import { getField, openApp, tap } from '../support/app';
import { choosePhoto } from '../support/device';
import { test } from '../support/fixtures';
import { createPurchase } from '../support/supplyOrders';
import { capture, captureRoute, captureStates, openDemo } from './capture';

const LONG_NAME =
  'Örnek Paslanmaz Çelik Sac Profil ve Bağlantı Elemanları Sanayi Ticaret Ltd. Şti.';

async function captureAction(page, label, name) {
  await tap(page, 'Diğer işlemler');
  await tap(page, label);
  await capture(page, name);
  await tap(page, 'Kapat');
}

test('purchasing in the demo company', async ({ page }) => {
  const api = await openDemo(page, 'warehouse');
  const { items } = await api.get('/purchases?status=partial');
  const params = { id: items[0].id };
  await captureStates(page, 'purchasing-list', 'Purchases');
  await tap(page, 'Teslim alınan', 'tab');
  await capture(page, 'purchasing-list-received');
  await tap(page, 'İptal', 'tab');
  await capture(page, 'purchasing-list-cancelled');

  await captureStates(page, 'purchasing-detail', 'PurchaseDetail', params);
  await captureAction(page, 'Kalanı kapat', 'purchasing-close');
  await captureAction(page, 'QR kod', 'purchasing-qr');
  await page.getByText('Miktarlar yanlış girildi').scrollIntoViewIfNeeded();
  await capture(page, 'purchasing-history');
  await tap(page, /^Fotoğraf ekle/);
  await capture(page, 'purchasing-add-photos');
  await tap(page, 'Vazgeç');
  await tap(page, /^Ters kayıt: MK-/);
  await capture(page, 'purchasing-reversal');

  await captureRoute(page, 'purchasing-edit', 'PurchaseForm', params);
  await captureRoute(page, 'purchasing-receive', 'PurchaseReceive', params);
  await tap(page, 'Kalanın tümünü al');
  await getField(page, 'Gelen: DKP Sac 2 mm').fill('312,5');
  await page.locator('input:focus').blur();
  await capture(page, 'purchasing-receive-filled');
  await getField(page, 'Gelen: DKP Sac 2 mm').fill('583,5');
  await capture(page, 'purchasing-receive-excess');
});

test('purchasing in a new company', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'purchasing-list-empty', 'Purchases');
  const { id } = await createPurchase(api, {
    name: LONG_NAME,
    product: { name: LONG_NAME },
    line: { qty: '123456.789', unitPrice: '4567.89' },
  });
  await captureRoute(page, 'purchasing-form', 'PurchaseForm');
  await tap(page, 'Ürün ekle');
  await tap(page, /HM-001/);
  await tap(page, 'Kaydet');
  await capture(page, 'purchasing-form-error');

  await openApp(page, api);
  await captureRoute(page, 'purchasing-long-list', 'Purchases');
  await captureRoute(page, 'purchasing-long-detail', 'PurchaseDetail', { id });
  await captureAction(page, 'İptal et', 'purchasing-cancel');
  await tap(page, 'Tümünü al');
  await choosePhoto(page);
  await capture(page, 'purchasing-long-receive');
  await tap(page, 'Teslim al');
  await capture(page, 'purchasing-result');
  await tap(page, 'Tamam');
  await captureRoute(page, 'purchasing-receive-done', 'PurchaseReceive', {
    id,
  });
});
