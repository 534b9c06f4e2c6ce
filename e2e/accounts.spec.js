import { getField, getText, openApp, tapControl } from './support/app';
import { expect, test } from './support/fixtures';

test('a collection is reversed from the ledger, and the balance returns', async ({
  page,
  api,
}) => {
  const account = await api.post('/accounts', {
    name: 'Örnek Elektrik',
    kind: 'customer',
  });
  await api.post(`/accounts/${account.id}/entries`, {
    type: 'opening_balance',
    side: 'debit',
    amount: '10000',
  });
  await openApp(page, api);
  await tapControl(page, 'Cari Hesaplar');
  await tapControl(page, /Örnek Elektrik/);
  await tapControl(page, 'Tahsilat gir');
  await getField(page, 'Tutar').fill('2.500,50');
  await tapControl(page, 'Kaydet');
  await tapControl(page, 'Tamam');
  await expect(getText(page, '₺7.499,50')).toBeVisible();

  await tapControl(page, /TH-\d{4}-0001/);
  await tapControl(page, 'Ters kayıt yap');
  await getField(page, 'Neden').fill('Yanlış cari');
  await tapControl(page, 'Ters kayıt yap');
  await tapControl(page, 'Tamam');

  expect((await api.get(`/accounts/${account.id}`)).balance).toBe('10000.00');
});
