import Big from 'big.js';

const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const TURKISH_GROUPED = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const ENGLISH_GROUPED = /^-?[1-9]\d{0,2}((,\d{3})+\.\d+|(,\d{3}){2,})$/;

/**
 * Returns each value that typed text can mean, as decimal strings: none for
 * invalid text, and two for an ambiguous "1.250" (1250 or 1.25).
 */
export function listDecimalReadings(typedText) {
  const text = typedText.replace(/\s|₺|TL$/gi, '').replace('−', '-');
  const readings = [];
  if (TURKISH_GROUPED.test(text)) {
    readings.push(text.replace(/\./g, '').replace(',', '.'));
  }
  if (ENGLISH_GROUPED.test(text)) {
    readings.push(text.replace(/,/g, ''));
  }
  if (PLAIN.test(text)) {
    readings.push(text.replace(',', '.'));
  }
  return readings.map(reading => new Big(reading).toFixed());
}

/**
 * Returns the form value of typed text: a decimal string, null when empty, or
 * { typedText } when it is invalid or ambiguous.
 */
export function parseDecimalInput(typedText) {
  if (!typedText.trim()) {
    return null;
  }
  const readings = listDecimalReadings(typedText);
  return readings.length === 1 ? readings[0] : { typedText };
}

/** Returns the editable text of a form value, without grouping. */
export function formatDecimalInput(value) {
  if (typeof value === 'string') {
    return new Big(value).toFixed().replace('.', ',');
  }
  return value?.typedText ?? '';
}
