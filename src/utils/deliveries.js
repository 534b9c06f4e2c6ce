import { computeRemaining, computeTotal, computeVat, toBig } from './decimals';
import { getPhotoKeys } from './photos';

export const NO_ATTACHMENTS = { dispatchNoteNo: '', photoKeys: [] };

/** Converts the values of DeliveryAttachmentFields to their request fields. */
export function buildAttachments({ dispatchNoteNo, photoKeys }) {
  return { dispatchNoteNo, photoKeys: getPhotoKeys(photoKeys) };
}

/** Whether any line holds something other than zero, even text that is not a number yet. */
export function hasEnteredQty(lines) {
  return lines.some(({ qty }) => qty !== null && qty !== '0');
}

/**
 * Returns what the account is credited, with VAT, when a purchase or subcontract
 * receives changes ([{ lineId, qty }], signed). As on the server, it is the
 * rounded cumulative amount minus what is already posted.
 */
export function computeCredit(order, changes) {
  const qtys = new Map(changes.map(({ lineId, qty }) => [lineId, qty]));
  const total = computeTotal(
    listPricedLines(order).map(({ id, receivedQty, unitPrice }) => ({
      qty: toBig(receivedQty).plus(toBig(qtys.get(id))),
      unitPrice,
    })),
  );
  return total.plus(computeVat(total, order.vatRate)).minus(order.postedAmount);
}

/** A subcontract has one line, which has the order's id and is priced at the fee. */
function listPricedLines({ lines, id, returnedQty, unitFee }) {
  return lines ?? [{ id, receivedQty: returnedQty, unitPrice: unitFee }];
}

/** Returns "purchase", "sub_out", "sub_in" or "unprocessed". */
export function getDeliveryKind(delivery) {
  return delivery.isUnprocessed ? 'unprocessed' : delivery.parentType;
}

/** Returns what can be reversed of a delivery's line: of a dispatch, what has not returned. */
export function getReversibleQty(order, delivery, line) {
  const qty = computeRemaining(line.qty, line.reversedQty);
  const isCapped =
    delivery.parentType === 'sub_out' &&
    toBig(order.atSubcontractorQty).lt(qty);
  return isCapped ? order.atSubcontractorQty : qty;
}

/** Returns the signed stock change of the unsigned qty of delivery. */
export function toStockQty(delivery, qty) {
  return delivery.parentType === 'sub_out' ? toBig(qty).neg() : toBig(qty);
}

/** Returns the form values that a purchase and a subcontract share; order may be undefined. */
export function buildOrderDefaults(order, company) {
  return {
    account: order?.accountId
      ? { id: order.accountId, name: order.accountName }
      : null,
    dueDate: order?.dueDate ?? null,
    vatRate: order?.vatRate ?? company.defaultVatRate,
    note: order?.note ?? '',
  };
}

/** Adds the warehouse that an order already names, in case it has become inactive. */
export function includeWarehouse(warehouses, id, name) {
  const isMissing = id && !warehouses.some(warehouse => warehouse.id === id);
  return isMissing ? [...warehouses, { id, name }] : warehouses;
}
