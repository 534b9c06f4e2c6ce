import { getField, openApp, tapControl } from '../support/app';
import { choosePhoto } from '../support/device';
import { test } from '../support/fixtures';
import { createSubcontract } from '../support/supplyOrders';
import {
  captureScreen,
  captureRoute,
  captureStates,
  openDemo,
} from './capture';

const LONG_NAME =
  'Örnek Elektrostatik Toz Boya Kataforez ve Yüzey Kaplama Sanayi Ticaret Ltd. Şti.';

test('subcontracting in the demo company', async ({ page }) => {
  await openDemo(page, 'warehouse');
  await captureStates(page, 'subcontracting-list', 'Subcontracts');
  await tapControl(page, 'Kapanan', 'tab');
  await captureScreen(page, 'subcontracting-list-closed');
  await captureRoute(page, 'subcontracting-form', 'SubcontractForm');
  await tapControl(page, 'Giden ürün');
  await tapControl(page, /YM-001/);
  await getField(page, 'Giden miktar').fill('120');
  await captureScreen(page, 'subcontracting-form-filled');
});

test('subcontracting from draft to close', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'subcontracting-list-empty', 'Subcontracts');
  const { id } = await createSubcontract(api);
  await captureRoute(page, 'subcontracting-draft', 'SubcontractDetail', { id });
  await tapControl(page, 'Fasona gönder');
  await choosePhoto(page);
  await captureScreen(page, 'subcontracting-send');
  await tapControl(page, 'Gönder');
  await captureScreen(page, 'subcontracting-send-result');
  await tapControl(page, 'Tamam');

  await tapControl(page, 'Fasondan teslim al');
  await getField(page, 'Gelen (adet)').fill('30');
  await choosePhoto(page);
  await captureScreen(page, 'subcontracting-receive');
  await tapControl(page, 'Teslim al');
  await captureScreen(page, 'subcontracting-receive-result');
  await tapControl(page, 'Tamam');
  await captureScreen(page, 'subcontracting-detail');

  await tapControl(page, 'Diğer işlemler');
  await tapControl(page, /^Eksik kapat/);
  await getField(page, 'İşlenmeden dönen').fill('16');
  await getField(page, 'Neden').fill('Fırın arızalandı');
  await captureScreen(page, 'subcontracting-close');
  await tapControl(page, 'Eksik kapat');
  await captureScreen(page, 'subcontracting-close-result');
  await tapControl(page, 'Tamam');
  await captureScreen(page, 'subcontracting-closed');
  await page.getByText(/^İşlenmeden dönüş/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'subcontracting-history');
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
