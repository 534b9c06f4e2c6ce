/** The screen of each server refType, which takes { id }, and the modules that may open it. */
export const RECORD_ROUTES = {
  account: { name: 'AccountDetail', modules: ['accounts'] },
  machine: { name: 'MachineDetail', modules: ['machines', 'production'] },
  maintenance_record: {
    name: 'MaintenanceDetail',
    modules: ['machines', 'production'],
  },
  operation_card: { name: 'OperationCard', modules: ['production'] },
  order: { name: 'OrderDetail', modules: ['orders'] },
  payment: { name: 'PaymentDetail', modules: ['accounts'] },
  product: {
    name: 'ProductDetail',
    modules: ['products', 'stock', 'production'],
  },
  production_entry: { name: 'ProductionEntry', modules: ['production'] },
  purchase: { name: 'PurchaseDetail', modules: ['purchasing'] },
  sales_receipt: { name: 'SalesReceiptDetail', modules: ['sales'] },
  stock_document: { name: 'StockDocument', modules: ['stock'] },
  subcontract: { name: 'SubcontractDetail', modules: ['subcontracting'] },
  work_order: { name: 'WorkOrderDetail', modules: ['production'] },
};
