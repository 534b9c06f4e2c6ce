import { getField, openApp, tapControl } from '../support/app';
import { test } from '../support/fixtures';
import {
  captureScreen,
  captureRoute,
  captureStates,
  openDemo,
  openRoute,
} from './capture';

const LONG_NAME =
  'Örnek Endüstriyel Otomasyon ve Elektrik Pano Sistemleri Sanayi Ticaret Ltd. Şti.';

test('accounts', async ({ page }) => {
  const api = await openDemo(page, 'sales');
  const { items } = await api.get('/accounts?search=elektrik');
  await captureStates(page, 'accounts-list', 'Accounts');
  await captureStates(page, 'accounts-detail', 'AccountDetail', {
    id: items[0].id,
  });
  await tapControl(page, 'Tarih');
  await captureScreen(page, 'accounts-date-range');
  await tapControl(page, 'Vazgeç');
  await tapControl(page, 'Diğer işlemler');
  await captureScreen(page, 'accounts-menu');
  await openRoute(page, 'AccountForm', { id: items[0].id });
  await getField(page, 'Vergi no veya TC kimlik no').fill('1234');
  await page.getByText('Numara hatalı görünüyor').waitFor();
  await captureScreen(page, 'accounts-form');
});

test('payments with long text', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'accounts-list-empty', 'Accounts');
  const { id } = await api.post('/accounts', {
    name: LONG_NAME,
    kind: 'customer',
    phone: '0212 000 00 00',
  });
  await captureRoute(page, 'accounts-detail-empty', 'AccountDetail', { id });
  await api.post(`/accounts/${id}/entries`, {
    type: 'opening_balance',
    side: 'debit',
    amount: '987654321.09',
  });
  await captureRoute(page, 'accounts-list-long', 'Accounts');
  await captureRoute(page, 'accounts-manual-entry', 'PaymentForm', {
    accountId: id,
    type: 'manual',
  });
  await captureRoute(page, 'accounts-detail-long', 'AccountDetail', { id });
  await tapControl(page, 'Tahsilat gir');
  await getField(page, 'Tutar').fill('7.500');
  await captureScreen(page, 'accounts-payment-ambiguous');
  await tapControl(page, '7500');
  await captureScreen(page, 'accounts-payment-form');
  await tapControl(page, 'Kaydet');
  await captureScreen(page, 'accounts-payment-result');
  await tapControl(page, 'Tamam');
  await tapControl(page, /TH-/);
  await captureScreen(page, 'accounts-payment-detail');
  await tapControl(page, 'Ters kayıt yap');
  await captureScreen(page, 'accounts-payment-reversal');
});
