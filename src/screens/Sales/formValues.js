import { toBig } from '../../utils/decimals';

/** Returns the AccountField value of an order or a receipt. */
export function getAccount({ accountId, accountName }) {
  return { id: accountId, name: accountName };
}

/** A product without a sales price gets an empty price, which the form requires. */
export function createSalesLine(product) {
  return { product, qty: null, unitPrice: product.salesPrice ?? null };
}

/** Returns a receipt line for each order line that is still to ship. */
export function createShipmentLines(order) {
  return order.lines
    .filter(line => toBig(line.remainingQty).gt(0))
    .map(({ id, product, remainingQty, unitPrice }) => ({
      orderLineId: id,
      product,
      qty: remainingQty,
      remainingQty,
      unitPrice,
    }));
}
