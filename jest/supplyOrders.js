const SHEET = { id: 'sheet', code: 'HM-001', name: 'DKP Sac', unit: 'kg' };
const BODY = { id: 'body', code: 'YM-002', name: 'Gövde', unit: 'pcs' };

const ORDER = {
  accountId: 'account-1',
  accountName: 'Örnek Ticaret',
  warehouseId: 'warehouse-1',
  warehouseName: 'Ana Depo',
  createdAt: '2027-01-04T09:00:00Z',
  dueDate: null,
  note: null,
  closeReason: null,
  vatRate: '20',
};

/** A receipt of 40 kg of sheet. */
export const DELIVERY = {
  id: 'delivery-1',
  no: 'MK-2027-0001',
  parentType: 'purchase',
  warehouseName: 'Ana Depo',
  userName: 'Örnek Depocu',
  createdAt: '2027-01-05T09:00:00Z',
  amount: '480.00',
  photoKeys: [],
  reversals: [],
  lines: [
    {
      lineId: 'line-1',
      productId: SHEET.id,
      product: SHEET,
      qty: '40',
      reversedQty: '0',
    },
  ],
};

/** 100 kg of sheet at 10,00, of which DELIVERY has arrived. */
export const PURCHASE = {
  ...ORDER,
  id: 'purchase-1',
  no: 'SA-2027-0001',
  status: 'partial',
  total: '1000.00',
  totalWithVat: '1200.00',
  postedAmount: '480.00',
  lineCount: 1,
  pendingLineCount: 1,
  receivedPercent: 40,
  deliveries: [DELIVERY],
  lines: [
    {
      id: 'line-1',
      productId: SHEET.id,
      product: SHEET,
      qty: '100',
      receivedQty: '40',
      remainingQty: '60',
      unitPrice: '10.00',
    },
  ],
};

/** 100 kg of sheet sent for 50 bodies at 35,00, of which 30 have returned. */
export const SUBCONTRACT = {
  ...ORDER,
  id: 'subcontract-1',
  no: 'FS-2027-0001',
  status: 'partial_return',
  isSent: true,
  sentProduct: SHEET,
  sentQty: '100',
  returnProduct: BODY,
  returnWarehouseId: 'warehouse-1',
  returnWarehouseName: 'Ana Depo',
  expectedQty: '50',
  returnedQty: '30',
  remainingQty: '20',
  atSubcontractorQty: '40',
  unprocessedQty: '0',
  lossQty: '0',
  unitFee: '35.00',
  total: '1750.00',
  totalWithVat: '2100.00',
  postedAmount: '1260.00',
  deliveries: [],
};
