import { getText, openApp, tapControl } from './support/app';
import { chooseFile, takeDownload } from './support/device';
import { expect, test } from './support/fixtures';
import { buildCsvFile } from './support/imports';

test.beforeEach(async ({ page, api }) => {
  await openApp(page, api);
  await tapControl(page, 'Ürünler');
  await tapControl(page, 'Diğer işlemler');
  await tapControl(page, "Ürünleri Excel'den aktar");
});

test('a new company imports its products and sees their stock', async ({
  page,
}) => {
  const file = buildCsvFile('stok.csv', [
    'Stok Kodu;Stok Adı;Birim;Eldeki',
    'HM-001;DKP Sac;Kilo;1.234,5',
    'HM-002;Cıvata M8;AD;800',
  ]);
  await chooseFile(page, 'Dosya seç', file);
  await tapControl(page, 'Eldeki: Alınmayacak');
  await tapControl(page, 'Açılış stoku', 'radio');
  await expect(getText(page, 'Açılış stoku · Ana Depo')).toBeVisible();
  await tapControl(page, 'İçe aktar');
  await tapControl(page, 'Stoku gör');

  await expect(
    page.getByRole('button', { name: /DKP Sac.*1\.234,5/ }),
  ).toBeVisible();
});

test('the template is shared under its Turkish name', async ({ page }) => {
  const { name } = await takeDownload(page, () => tapControl(page, 'Şablon'));

  expect(name).toBe('Ürünler-Şablonu.xlsx');
});
