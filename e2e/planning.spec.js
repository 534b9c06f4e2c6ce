import { createProduct } from './support/api';
import { getText, openApp, tapControl } from './support/app';
import { expect, test } from './support/fixtures';

async function arrangeOrder(api) {
  const sheet = await createProduct(api, { stock: '50' });
  const cabinet = await createProduct(api, {
    code: 'MM-001',
    name: 'Pano',
    unit: 'pcs',
    type: 'finished',
    stock: '10',
  });
  await api.put(`/products/${cabinet.id}/recipe`, {
    lines: [{ componentId: sheet.id, qtyPerUnit: '2' }],
  });
  const account = await api.post('/accounts', {
    name: 'Örnek Ticaret',
    kind: 'supplier',
  });
  await api.post('/purchases', {
    accountId: account.id,
    warehouseId: api.warehouseId,
    lines: [{ productId: sheet.id, qty: '30', unitPrice: '28.45' }],
  });
  await api.post('/orders', {
    accountId: account.id,
    dueDate: '2099-01-01',
    lines: [{ productId: cabinet.id, qty: '100', unitPrice: '750' }],
  });
}

test('the suggestions of a customer order disappear once confirmed', async ({
  page,
  api,
}) => {
  await arrangeOrder(api);
  await openApp(page, api);
  await tapControl(page, 'Üretim');
  await tapControl(page, 'Öneriler');
  await tapControl(page, 'İş emri hazırla');
  await tapControl(page, 'İş emri aç');
  await expect(page.getByRole('heading', { name: /^IE-/ })).toBeVisible();
  await tapControl(page, 'Geri');
  await expect(getText(page, 'Üretilmesi gereken ürün yok')).toBeVisible();

  await tapControl(page, 'Satın Alma', 'tab');
  await expect(getText(page, '₺2.845,00')).toBeVisible();
  await tapControl(page, 'Sipariş hazırla');
  await tapControl(page, 'Kaydet');
  await expect(page.getByRole('heading', { name: /^SA-/ })).toBeVisible();
  await tapControl(page, 'Geri');

  await expect(getText(page, 'Alınması gereken malzeme yok')).toBeVisible();
});
