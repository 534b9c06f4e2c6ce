import { createProduct } from './api';

/** Orders 100 kg of a new HM-001 at 28,45, unless product or line differ. */
export async function createPurchase(
  api,
  { name = 'Örnek Sac Ticaret', product, line } = {},
) {
  const account = await api.post('/accounts', { name, kind: 'supplier' });
  const { id: productId } = await createProduct(api, product);
  return api.post('/purchases', {
    accountId: account.id,
    warehouseId: api.warehouseId,
    lines: [{ productId, qty: '100', unitPrice: '28.45', ...line }],
  });
}

/** Drafts the coating of qty bodies, which are in stock, at unitFee each. */
export async function createSubcontract(
  api,
  {
    name = 'Örnek Toz Boya',
    productName = 'Gövde',
    qty = '50',
    unitFee = '35',
  } = {},
) {
  const account = await api.post('/accounts', { name, kind: 'subcontractor' });
  const body = { unit: 'pcs', type: 'semi' };
  const sentProduct = await createProduct(api, {
    ...body,
    code: 'YM-001',
    name: `Ham ${productName}`,
    stock: qty,
  });
  const returnProduct = await createProduct(api, {
    ...body,
    code: 'YM-002',
    name: `Boyalı ${productName}`,
  });
  return api.post('/subcontracts', {
    accountId: account.id,
    warehouseId: api.warehouseId,
    sentProductId: sentProduct.id,
    sentQty: qty,
    returnProductId: returnProduct.id,
    expectedQty: qty,
    unitFee,
  });
}
