import { getText, openApp, tapControl } from '../support/app';
import { chooseFile } from '../support/device';
import { test } from '../support/fixtures';
import { buildCsvFile } from '../support/imports';
import { captureScreen, captureRoute } from './capture';

const PRODUCTS = buildCsvFile('Stok listesi.csv', [
  'Stok Kodu;Stok Adı;Birim;Mevcut Stok;Raf',
  ...Array.from(
    { length: 612 },
    (_, index) => `HM-${index + 100};DKP Sac ${index + 1} mm;KG;312,5;A3`,
  ),
]);
const FAULTY_PRODUCTS = buildCsvFile(
  'Örnek Metal 2027 yılı başı depo sayım listesi (muhasebeden gelen son hali).csv',
  [
    'Örnek Metal stok listesi',
    'Stok Kodu;Malzemenin depodaki etiketinde yazan uzun tanımı;Birim;Miktar',
    'HM-001;Elektrostatik toz boya RAL 7035 açık gri dış mekân pütürlü;Koli;1.250',
    'HM-002;Cıvata;AD;on iki',
    'HM-002;Somun;AD;40',
    'Toplam;;;1290',
  ],
);
const ACCOUNTS = buildCsvFile('Cariler.csv', [
  'Unvan;Vergi No;Borç;Alacak',
  'Örnek Elektrik A.Ş.;1234567891;123.456.789,50;',
  'Örnek Sac Ticaret;;;4.250,75',
]);

test('product import', async ({ page, api }) => {
  await api.post('/warehouses', { name: 'Mamul Deposu' });
  await openApp(page, api);
  await captureRoute(page, 'imports-products', 'Import', { kind: 'products' });
  await chooseFile(page, 'Dosya seç', FAULTY_PRODUCTS);
  await captureScreen(page, 'imports-questions');
  await getText(page, 'Toplam satırı alınmayacak.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'imports-errors');
  await tapControl(page, /^Malzemenin/);
  await captureScreen(page, 'imports-column-sheet');
  await tapControl(page, 'Kapat');
  await chooseFile(page, 'Başka dosya', PRODUCTS);
  await tapControl(page, 'Ana Depo', 'radio');
  await captureScreen(page, 'imports-preview');

  const request = new Promise(resolve =>
    page.route(/imports\/products$/, resolve, { times: 1 }),
  );
  await tapControl(page, 'İçe aktar');
  await captureScreen(page, 'imports-progress', { isLoading: true });
  await (await request).continue();
  await captureScreen(page, 'imports-result');
});

test('account and recipe import', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'imports-accounts', 'Import', { kind: 'accounts' });
  await chooseFile(page, 'Dosya seç', ACCOUNTS);
  await captureScreen(page, 'imports-accounts-preview');
  await captureRoute(page, 'imports-recipes', 'Import', { kind: 'recipes' });
  await page.context().setOffline(true);
  await chooseFile(page, 'Dosya seç', ACCOUNTS);
  await captureScreen(page, 'imports-offline');
});
