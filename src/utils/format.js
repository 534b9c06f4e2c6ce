import { t } from 'i18next';
import { MONEY_PLACES } from '../config/limits';
import { roundMoney, toBig } from './decimals';

const MINUS_SIGN = '−';

function formatDecimal(value, { places, signed = false } = {}) {
  const [integer, fraction] = value.abs().toFixed(places).split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, '.');
  const digits = fraction ? `${groupedInteger},${fraction}` : groupedInteger;
  return { sign: getSign(value, signed), digits };
}

function getSign(value, signed) {
  if (value.lt(0)) {
    return MINUS_SIGN;
  }
  return signed && value.gt(0) ? '+' : '';
}

/** 1.234,5 */
export function formatNumber(value, { signed } = {}) {
  const { sign, digits } = formatDecimal(toBig(value), { signed });
  return sign + digits;
}

/** 1.234,5 kg */
export function formatQuantity(qty, unit, options) {
  return `${formatNumber(qty, options)} ${t(`units.${unit}`)}`;
}

/** ₺1.234,50 */
export function formatMoney(amount, { signed, symbol = '₺' } = {}) {
  const options = { places: MONEY_PLACES, signed };
  const { sign, digits } = formatDecimal(roundMoney(amount), options);
  return sign + symbol + digits;
}

/** Joins the present parts of a caption: "HM-001 · Ana Depo". */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function toTurkishUpperCase(text) {
  return text.replace(/i/g, 'İ').toUpperCase();
}

export function getInitials(name) {
  const words = name.split(/\s+/).slice(0, 2);
  return toTurkishUpperCase(words.map(word => [...word][0]).join(''));
}
