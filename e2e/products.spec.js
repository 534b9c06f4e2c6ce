import { createProduct } from './support/api';
import { getField, getText, openApp, tapControl } from './support/app';
import { expect, test } from './support/fixtures';

async function saveNewProduct(page, code, name) {
  await tapControl(page, 'Yeni ürün');
  await getField(page, 'Ürün kodu').fill(code);
  await getField(page, 'Ürün adı').fill(name);
  await tapControl(page, 'Kaydet');
}

async function openProductForm(page, api) {
  await openApp(page, api);
  await tapControl(page, 'Ürünler');
  await tapControl(page, /DKP Sac/);
  await tapControl(page, 'Ürünü düzenle');
}

test('acceptance 2: a second HM-001 shows the duplicate-code error', async ({
  page,
  api,
}) => {
  await openApp(page, api);
  await tapControl(page, 'Ürünler');
  await saveNewProduct(page, 'HM-001', 'DKP Sac');
  await expect(getText(page, 'Toplam stok')).toBeVisible();
  await tapControl(page, 'Geri');

  await saveNewProduct(page, 'HM-001', 'Galvaniz Sac');

  await expect(
    getText(page, 'Bu kod zaten kullanılıyor').first(),
  ).toBeVisible();
  await expect(getField(page, 'Ürün adı')).toHaveValue('Galvaniz Sac');
  expect((await api.get('/products')).items).toHaveLength(1);
});

test('a form showing 1.234,5 saves the same value', async ({ page, api }) => {
  await createProduct(api, { criticalLevel: '1234.5' });
  await openProductForm(page, api);

  await tapControl(page, 'Kaydet');

  await expect(getText(page, 'Kaydedildi')).toBeVisible();
  expect((await api.get('/products')).items[0].criticalLevel).toBe('1234.5');
});

test('deleting an edited product returns to the list', async ({
  page,
  api,
}) => {
  await createProduct(api);
  await openProductForm(page, api);
  await getField(page, 'Ürün adı').fill('Eski Sac');

  await tapControl(page, 'Ürünü sil');
  await tapControl(page, 'Sil');

  await expect(getText(page, 'Henüz ürün yok')).toBeVisible();
});
