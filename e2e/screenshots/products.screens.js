import { openApp, tap } from '../support/app';
import { test } from '../support/fixtures';
import { capture, captureRoute, captureStates, openDemo } from './capture';

async function captureFurtherDown(page, name, text) {
  await page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .scrollIntoViewIfNeeded();
  await capture(page, name);
}

test('products', async ({ page }) => {
  const api = await openDemo(page);
  const { items } = await api.get('/products');
  const getParams = code => ({ id: items.find(item => item.code === code).id });
  await captureStates(page, 'products-list', 'Products');
  await tap(page, 'Diğer işlemler');
  await capture(page, 'products-menu');
  await captureRoute(
    page,
    'products-detail',
    'ProductDetail',
    getParams('HM-001'),
  );
  await tap(page, 'QR kodu paylaş');
  await capture(page, 'products-qr');
  await captureRoute(
    page,
    'products-detail-semi',
    'ProductDetail',
    getParams('YM-001'),
  );
  await captureFurtherDown(page, 'products-detail-recipe', 'Ortalama maliyet');
  await captureRoute(page, 'products-form', 'ProductForm', getParams('MM-001'));
  await captureFurtherDown(page, 'products-form-qr', 'Etiket yazdır');
  await captureRoute(
    page,
    'products-recipe',
    'RecipeEditor',
    getParams('YM-001'),
  );
  await captureFurtherDown(page, 'products-recipe-steps', 'Operasyon ekle');
});

test('products of a new company', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'products-empty', 'Products');
  await tap(page, 'Yeni ürün');
  await tap(page, 'Kaydet');
  await capture(page, 'products-form-error');
});
