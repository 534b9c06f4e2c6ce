import { buildPage, server } from './renderScreen';

export const MAIN = { id: 'main', name: 'Ana Depo' };
export const PAINT_SHOP = { id: 'paint', name: 'Boyahane' };
export const SHEET = {
  id: 'sheet',
  code: 'HM-001',
  name: 'DKP Sac',
  unit: 'kg',
};
export const BALANCES = [
  { warehouseId: 'main', warehouseName: 'Ana Depo', qty: '100' },
];
export const ITEM = {
  productId: 'sheet',
  productCode: 'HM-001',
  productName: 'DKP Sac',
  unit: 'kg',
  qty: '100',
  active: true,
  atSubcontractorQty: '0',
  warehouses: BALANCES,
};
export const DOCUMENT = {
  id: 'document-1',
  no: 'SY-2027-0001',
  type: 'adjust',
  warehouseName: 'Ana Depo',
  createdAt: '2027-01-04T09:00:00Z',
  lines: [{ product: SHEET, qty: '-6.5' }],
};

export function serveStock(items = [ITEM], warehouses = [MAIN]) {
  server.onGet('/stock').reply(200, buildPage(items));
  server.onGet('/stock/summary').reply(200, { criticalCount: 3 });
  server.onGet('/lookups/warehouses').reply(200, buildPage(warehouses));
}
