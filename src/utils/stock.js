import { toBig } from './decimals';

/** Returns the balance in the warehouse of an item that lists its warehouses. */
export function getWarehouseQty({ warehouses }, warehouseId) {
  return warehouses.find(row => row.warehouseId === warehouseId)?.qty ?? '0';
}

/** Returns the product of a stock item or a movement, as forms hold it. */
export function toProduct({ productId, productCode, productName, unit }) {
  return { id: productId, code: productCode, name: productName, unit };
}

/** Returns the signed change that a line of a count posts. */
export function computeDifference({ countedQty, basedOnQty }) {
  return toBig(countedQty).minus(basedOnQty);
}
