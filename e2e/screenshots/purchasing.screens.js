import { getField, openApp, tapControl } from '../support/app';
import { choosePhoto } from '../support/device';
import { test } from '../support/fixtures';
import { createPurchase } from '../support/supplyOrders';
import {
  captureScreen,
  captureRoute,
  captureStates,
  openDemo,
} from './capture';

const LONG_NAME =
  'Örnek Paslanmaz Çelik Sac Profil ve Bağlantı Elemanları Sanayi Ticaret Ltd. Şti.';

async function captureAction(page, label, name) {
  await tapControl(page, 'Diğer işlemler');
  await tapControl(page, label);
  await captureScreen(page, name);
  await tapControl(page, 'Kapat');
}

test('purchasing in the demo company', async ({ page }) => {
  const api = await openDemo(page, 'warehouse');
  const { items } = await api.get('/purchases?status=partial');
  const params = { id: items[0].id };
  await captureStates(page, 'purchasing-list', 'Purchases');
  await tapControl(page, 'Teslim alınan', 'tab');
  await captureScreen(page, 'purchasing-list-received');
  await tapControl(page, 'İptal', 'tab');
  await captureScreen(page, 'purchasing-list-cancelled');

  await captureStates(page, 'purchasing-detail', 'PurchaseDetail', params);
  await captureAction(page, 'Kalanı kapat', 'purchasing-close');
  await captureAction(page, 'QR kod', 'purchasing-qr');
  await page.getByText('Miktarlar yanlış girildi').scrollIntoViewIfNeeded();
  await captureScreen(page, 'purchasing-history');
  await tapControl(page, /^Fotoğraf ekle/);
  await captureScreen(page, 'purchasing-add-photos');
  await tapControl(page, 'Vazgeç');
  await tapControl(page, /^Ters kayıt: MK-/);
  await captureScreen(page, 'purchasing-reversal');

  await captureRoute(page, 'purchasing-edit', 'PurchaseForm', params);
  await captureRoute(page, 'purchasing-receive', 'PurchaseReceive', params);
  await tapControl(page, 'Kalanın tümünü al');
  await getField(page, 'Gelen: DKP Sac 2 mm').fill('312,5');
  await page.locator('input:focus').blur();
  await captureScreen(page, 'purchasing-receive-filled');
  await getField(page, 'Gelen: DKP Sac 2 mm').fill('583,5');
  await captureScreen(page, 'purchasing-receive-excess');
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
  await tapControl(page, 'Ürün ekle');
  await tapControl(page, /HM-001/);
  await tapControl(page, 'Kaydet');
  await captureScreen(page, 'purchasing-form-error');

  await openApp(page, api);
  await captureRoute(page, 'purchasing-long-list', 'Purchases');
  await captureRoute(page, 'purchasing-long-detail', 'PurchaseDetail', { id });
  await captureAction(page, 'İptal et', 'purchasing-cancel');
  await tapControl(page, 'Tümünü al');
  await choosePhoto(page);
  await captureScreen(page, 'purchasing-long-receive');
  await tapControl(page, 'Teslim al');
  await captureScreen(page, 'purchasing-result');
  await tapControl(page, 'Tamam');
  await captureRoute(page, 'purchasing-receive-done', 'PurchaseReceive', {
    id,
  });
});
