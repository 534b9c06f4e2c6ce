import { getField, openApp, tap } from '../support/app';
import { choosePhoto } from '../support/device';
import { test } from '../support/fixtures';
import { createSubcontract } from '../support/supplyOrders';
import { capture, captureRoute, captureStates, openDemo } from './capture';

const LONG_NAME =
  'Örnek Elektrostatik Toz Boya Kataforez ve Yüzey Kaplama Sanayi Ticaret Ltd. Şti.';

test('subcontracting in the demo company', async ({ page }) => {
  await openDemo(page, 'warehouse');
  await captureStates(page, 'subcontracting-list', 'Subcontracts');
  await tap(page, 'Kapanan', 'tab');
  await capture(page, 'subcontracting-list-closed');
  await captureRoute(page, 'subcontracting-form', 'SubcontractForm');
  await tap(page, 'Giden ürün');
  await tap(page, /YM-001/);
  await getField(page, 'Giden miktar').fill('120');
  await capture(page, 'subcontracting-form-filled');
});

test('subcontracting from draft to close', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'subcontracting-list-empty', 'Subcontracts');
  const { id } = await createSubcontract(api);
  await captureRoute(page, 'subcontracting-draft', 'SubcontractDetail', { id });
  await tap(page, 'Fasona gönder');
  await choosePhoto(page);
  await capture(page, 'subcontracting-send');
  await tap(page, 'Gönder');
  await capture(page, 'subcontracting-send-result');
  await tap(page, 'Tamam');

  await tap(page, 'Fasondan teslim al');
  await getField(page, 'Gelen (adet)').fill('30');
  await choosePhoto(page);
  await capture(page, 'subcontracting-receive');
  await tap(page, 'Teslim al');
  await capture(page, 'subcontracting-receive-result');
  await tap(page, 'Tamam');
  await capture(page, 'subcontracting-detail');

  await tap(page, 'Diğer işlemler');
  await tap(page, /^Eksik kapat/);
  await getField(page, 'İşlenmeden dönen').fill('16');
  await getField(page, 'Neden').fill('Fırın arızalandı');
  await capture(page, 'subcontracting-close');
  await tap(page, 'Eksik kapat');
  await capture(page, 'subcontracting-close-result');
  await tap(page, 'Tamam');
  await capture(page, 'subcontracting-closed');
  await page.getByText(/^İşlenmeden dönüş/).scrollIntoViewIfNeeded();
  await capture(page, 'subcontracting-history');
});

test('subcontracting with long text', async ({ page, api }) => {
  const { id } = await createSubcontract(api, {
    name: LONG_NAME,
    productName: LONG_NAME,
    qty: '123456789',
    unitFee: '4.5',
  });
  await api.post(`/subcontracts/${id}/send`);
  await openApp(page, api);
  await captureRoute(page, 'subcontracting-long-list', 'Subcontracts');
  await captureRoute(page, 'subcontracting-long-detail', 'SubcontractDetail', {
    id,
  });
});
