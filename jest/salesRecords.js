const CABINET = {
  id: 'product-1',
  code: 'MM-001',
  name: 'Pano Kabini',
  unit: 'pcs',
};
const CUSTOMER = { accountId: 'account-1', accountName: 'Örnek Elektrik' };

/** An order for 200 at 750, of which 196 are produced and 120 shipped. */
export function buildOrder(values, lineValues) {
  const line = {
    id: 'order-line-1',
    product: CABINET,
    qty: '200',
    unitPrice: '750.00',
    amount: '150000.00',
    plannedQty: '196',
    producedQty: '196',
    shippedQty: '120',
    remainingQty: '80',
    uncoveredQty: '4',
    ...lineValues,
  };
  return {
    id: 'order-1',
    no: 'SP-2027-0001',
    ...CUSTOMER,
    status: 'partially_shipped',
    isPending: true,
    dueDate: '2099-01-01',
    createdAt: '2027-01-04T09:00:00+00:00',
    total: '150000.00',
    lines: [line],
    ...values,
  };
}

/** A posted receipt for 4 at 750, with 20% VAT. */
export function buildReceipt(values, lineValues) {
  const line = {
    id: 'receipt-line-1',
    product: CABINET,
    qty: '4',
    unitPrice: '750.00',
    amount: '3000.00',
    reversedQty: '0',
    reversibleQty: '4',
    ...lineValues,
  };
  return {
    id: 'receipt-1',
    no: 'SF-2027-0001',
    ...CUSTOMER,
    status: 'posted',
    posted: true,
    issuedAt: '2027-01-05T09:00:00+00:00',
    warehouseId: 'warehouse-2',
    warehouseName: 'Mamul Deposu',
    vatRate: '20',
    total: '3000.00',
    vatAmount: '600.00',
    grandTotal: '3600.00',
    lines: [line],
    reversals: [],
    ...values,
  };
}
