export const PRODUCT = {
  id: 'product-1',
  code: 'MM-001',
  name: 'Pano',
  unit: 'pcs',
};
const SHEET = { id: 'product-2', code: 'HM-001', name: 'DKP Sac', unit: 'kg' };
const CREATED_AT = '2027-01-04T09:00:00Z';

export function buildCard(values) {
  return {
    id: 'card-1',
    seq: 1,
    name: 'Büküm',
    status: 'waiting',
    product: PRODUCT,
    machine: null,
    targetQty: '10',
    goodQty: '0',
    scrapQty: '0',
    pendingQty: '0',
    workOrderId: 'work-order-1',
    workOrderNo: 'IE-2027-0001',
    workOrderStatus: 'planned',
    defaultOperator: { id: 'person-1', name: 'Örnek Operatör' },
    ...values,
  };
}

/** Ten units, 8 kg short of sheet. */
export function buildWorkOrder(values) {
  const component = {
    productId: SHEET.id,
    product: SHEET,
    requiredQty: '20',
    consumedQty: '0',
    availableQty: '12',
    shortQty: '8',
  };
  return {
    id: 'work-order-1',
    no: 'IE-2027-0001',
    status: 'planned',
    product: PRODUCT,
    qty: '10',
    producedQty: '0',
    pendingQty: '0',
    scrapQty: '0',
    warehouseId: 'warehouse-1',
    outputWarehouseId: 'warehouse-2',
    createdAt: CREATED_AT,
    cards: [buildCard()],
    availability: { components: [component], makeableQty: '6' },
    ...values,
  };
}

export function buildEntry(values) {
  const effect = {
    product: SHEET,
    warehouseName: 'Ana Depo',
    qty: '-12',
    availableQty: '100',
  };
  return {
    id: 'entry-1',
    status: 'pending',
    product: PRODUCT,
    goodQty: '5',
    scrapQty: '1',
    cardName: 'Büküm',
    isLastCard: true,
    workOrderNo: 'IE-2027-0001',
    operatorName: 'Örnek Operatör',
    createdAt: CREATED_AT,
    nextEffects: [effect],
    postedEffects: [],
    ...values,
  };
}
