import Big from 'big.js';
import { MONEY_PLACES } from '../config/limits';

/** Converts an API decimal or a form value; an empty or invalid form value is 0. */
export function toBig(value) {
  const isDecimal =
    value instanceof Big || ['string', 'number'].includes(typeof value);
  return new Big(isDecimal ? value : 0);
}

export function roundMoney(value) {
  return toBig(value).round(MONEY_PLACES, Big.roundHalfUp);
}

export function sumDecimals(values) {
  return values.reduce((sum, value) => sum.plus(toBig(value)), new Big(0));
}

/** Sums lines of { qty, unitPrice }, rounding each line first, as the server does. */
export function computeTotal(lines) {
  return sumDecimals(
    lines.map(line => roundMoney(toBig(line.qty).times(toBig(line.unitPrice)))),
  );
}

export function computeVat(total, vatRate) {
  return roundMoney(toBig(total).times(toBig(vatRate)).div(100));
}

/** Returns target minus fulfilled as a decimal string, never below zero. */
export function computeRemaining(target, fulfilled) {
  const remaining = toBig(target).minus(toBig(fulfilled));
  return remaining.gt(0) ? remaining.toFixed() : '0';
}

/** Returns part / whole as a number for drawing, or 0 when whole is 0. */
export function computeRatio(part, whole) {
  return toBig(whole).eq(0) ? 0 : toBig(part).div(toBig(whole)).toNumber();
}
