import { createProduct } from './api';

/** Creates 100 kg of sheet and a body that takes 2 kg of it through the named steps. */
export async function createBodyRecipe(api, stepNames = [], values = {}) {
  const sheet = await createProduct(api, { stock: '100' });
  const body = await createProduct(api, {
    code: 'YM-001',
    name: 'Pano Gövdesi',
    unit: 'pcs',
    type: 'semi',
    ...values,
  });
  await api.put(`/products/${body.id}/recipe`, {
    lines: [{ componentId: sheet.id, qtyPerUnit: '2' }],
    steps: stepNames.map(name => ({ name })),
  });
  return { sheet, body };
}

export function createWorkOrder(api, product, qty = '10') {
  return api.post('/work-orders', {
    productId: product.id,
    qty,
    warehouseId: api.warehouseId,
  });
}

export function submitEntry(api, card, goodQty, scrapQty = '0') {
  return api.post('/production-entries', {
    cardId: card.id,
    goodQty,
    scrapQty,
  });
}
