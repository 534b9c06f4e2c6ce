import { openApp, tapControl } from '../support/app';
import { test } from '../support/fixtures';
import {
  captureScreen,
  captureRoute,
  captureStates,
  openDemo,
} from './capture';

async function captureFurtherDown(page, name, text) {
  await page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('products', async ({ page }) => {
  const api = await openDemo(page);
  const { items } = await api.get('/products');
  const getParams = code => ({ id: items.find(item => item.code === code).id });
  await captureStates(page, 'products-list', 'Products');
  await tapControl(page, 'Diğer işlemler');
  await captureScreen(page, 'products-menu');
  await captureRoute(
    page,
    'products-detail',
    'ProductDetail',
    getParams('HM-001'),
  );
  await tapControl(page, 'QR kodu paylaş');
  await captureScreen(page, 'products-qr');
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
  await tapControl(page, 'Bileşen ekle');
  await captureScreen(page, 'products-recipe-picker');
});

test('products of a new company', async ({ page, api }) => {
  await openApp(page, api);
  await captureRoute(page, 'products-empty', 'Products');
  await tapControl(page, 'Yeni ürün');
  await tapControl(page, 'Kaydet');
  await captureScreen(page, 'products-form-error');
});
