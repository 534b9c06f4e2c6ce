import { screen } from '@testing-library/react-native';
import { buildPage, renderScreen, server } from '../../../jest/renderScreen';
import { getSentBody } from '../../../jest/sentRequests';
import { enterText, expectText, pressControl } from '../../../jest/userActions';
import { ProductDetailScreen } from './ProductDetailScreen';
import { ProductFormScreen } from './ProductFormScreen';
import { ProductListScreen } from './ProductListScreen';
import { RecipeEditorScreen } from './RecipeEditorScreen';

const SHEET = {
  id: 'sheet',
  code: 'HM-001',
  name: 'DKP Sac',
  unit: 'kg',
  type: 'raw',
  active: true,
  criticalLevel: null,
  totalQty: '100',
  qrValue: 'tezgah:product:sheet',
};
const RECIPE = {
  product: { id: 'body', name: 'Pano Gövdesi', unit: 'pcs' },
  cycleProductIds: ['body', 'cabinet'],
  lines: [{ id: 'line-1', component: SHEET, qtyPerUnit: '2', stepSeq: 1 }],
  steps: [
    { id: 'step-1', seq: 1, name: 'Kesim', machine: null },
    { id: 'step-2', seq: 2, name: 'Büküm', machine: null },
  ],
};

function renderForm(product) {
  server.onGet('/products/sheet').reply(200, product);
  server.onPatch('/products/sheet').reply(200, product);
  renderScreen(ProductFormScreen, { params: { id: 'sheet' } });
}

function renderDetail(modules, overview) {
  server
    .onGet('/products/sheet/overview')
    .reply(200, { product: SHEET, warehouses: [], ...overview });
  renderScreen(ProductDetailScreen, {
    params: { id: 'sheet' },
    member: { isAdmin: false, modules },
  });
}

function renderRecipe() {
  server.onGet('/products/body/recipe').reply(200, RECIPE);
  server.onPut('/products/body/recipe').reply(200, RECIPE);
  renderScreen(RecipeEditorScreen, { params: { id: 'body' } });
}

/** Saves the form, and returns the body of its request with method. */
async function saveForm(method) {
  await pressControl('Kaydet');
  await screen.findByText('route: Home');
  return getSentBody(method);
}

test('a new product opens its detail, which has its QR code', async () => {
  server.onPost('/products').reply(201, SHEET);
  renderScreen(ProductFormScreen, { otherRoutes: ['ProductDetail'] });
  await enterText('Ürün kodu', SHEET.code);
  await enterText('Ürün adı', SHEET.name);
  await pressControl('Kaydet');

  await expectText('route: ProductDetail');
});

test('a company without products is offered no labels', async () => {
  server.onGet('/products').reply(200, buildPage([]));
  renderScreen(ProductListScreen);
  await screen.findByText('Henüz ürün yok');
  await pressControl('Diğer işlemler');
  await screen.findByText("Ürünleri Excel'den aktar");

  expect(screen.queryByText('QR etiketlerini yazdır')).toBeNull();
});

test('the inactive filter lists inactive products', async () => {
  server
    .onGet('/products')
    .reply(({ params }) => [
      200,
      buildPage(params.active ? [] : [{ ...SHEET, active: false }]),
    ]);
  renderScreen(ProductListScreen);

  await pressControl('Pasif', 'radio');

  await expectText('DKP Sac');
});

test.each([
  ['12,5', '12.5'],
  ['12.5', '12.5'],
  ['0.250', '0.25'],
  ['1.234,5', '1234.5'],
])(
  'a critical level typed as %s is sent as %s',
  async (text, expectedLevel) => {
    renderForm(SHEET);

    await enterText('Kritik seviye', text);

    expect((await saveForm('patch')).criticalLevel).toBe(expectedLevel);
  },
);

test('an ambiguous price is not sent until a reading is chosen', async () => {
  renderForm(SHEET);
  await enterText('Satış fiyatı', '1.250');
  await pressControl('Kaydet');

  await pressControl('1250');

  expect((await saveForm('patch')).salesPrice).toBe('1250');
});

test('a product in use has no delete button', async () => {
  renderForm({ ...SHEET, isInUse: true });

  await screen.findByText('QR kodu paylaş');
  expect(screen.queryByText('Ürünü sil')).toBeNull();
});

test('a product with a recipe cannot be made a raw material', async () => {
  renderForm({ ...SHEET, type: 'semi', hasRecipe: true });

  expect(await screen.findByRole('radio', { name: 'Hammadde' })).toBeDisabled();
});

test.each([
  ['stock', ['Düzelt', 'Transfer']],
  ['products', ['Ürünü düzenle']],
  ['production', []],
])('the detail offers the %s module only %j', async (module, expectedNames) => {
  renderDetail([module]);

  await screen.findByText('Toplam stok');
  const names = ['Düzelt', 'Transfer', 'Ürünü düzenle'].filter(name =>
    screen.queryByRole('button', { name }),
  );
  expect(names).toEqual(expectedNames);
});

test('an unknown cost is not shown as zero', async () => {
  renderDetail(['stock', 'reports'], { averageCost: null });

  await expectText('Bilinmiyor');
});

test.each([
  ['would form a cycle', 'cabinet', /Bu ürünün bileşeni olamaz/],
  ['is already listed', 'sheet', /Bu ürün listede zaten var/],
])('a component that %s cannot be picked', async (_, id, expectedReason) => {
  const candidate = { ...SHEET, id, name: 'Aday' };
  server.onGet('/lookups/products').reply(200, buildPage([candidate]));
  renderRecipe();

  await pressControl('Bileşen ekle');

  await expectText(expectedReason);
  expect(screen.queryByRole('button', { name: /Aday/ })).toBeNull();
});

test('a component quantity takes six decimals', async () => {
  renderRecipe();

  await enterText('1 adet için miktar', '0,000425');

  expect((await saveForm('put')).lines[0].qtyPerUnit).toBe('0.000425');
});

test('a component follows its step when the order changes', async () => {
  renderRecipe();

  await pressControl('Aşağı taşı: 1. operasyon');

  const { lines, steps } = await saveForm('put');
  expect(steps[lines[0].stepSeq - 1].name).toBe('Kesim');
  expect(lines[0].stepSeq).toBe(2);
});
