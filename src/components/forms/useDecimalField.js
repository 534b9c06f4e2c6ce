import { t } from 'i18next';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { MAX_INTEGER_DIGITS, QUANTITY_PLACES } from '../../config/limits';
import {
  formatDecimalInput,
  listDecimalReadings,
  parseDecimalInput,
} from '../../utils/decimalInput';
import { toBig } from '../../utils/decimals';

/**
 * Binds a decimal input to a form. The form value is the API's decimal string,
 * null when empty, or { typedText } while invalid (which toBig reads as 0).
 *
 * @param rules.allowZero Zero is refused unless this is set; a negative always is.
 * @param rules.validate (decimalString, formValues) => an error message, or true.
 */
export function useDecimalField({ control, name, ...rules }) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (value, values) => validateDecimal(value, values, rules),
    },
  });
  const [typedText, setTypedText] = useState('');
  // "12," and "12,0" stay as typed for as long as the form value matches them.
  const isTypedTextCurrent = parseDecimalInput(typedText) === field.value;

  return {
    value: field.value,
    setValue: field.onChange,
    error: fieldState.error,
    readings: listDecimalReadings(field.value?.typedText ?? ''),
    inputProps: {
      ref: field.ref,
      value: isTypedTextCurrent ? typedText : formatDecimalInput(field.value),
      onChangeText: text => {
        setTypedText(text);
        field.onChange(parseDecimalInput(text));
      },
      onBlur: field.onBlur,
      inputMode: 'decimal',
      returnKeyType: 'done',
      selectTextOnFocus: true,
    },
  };
}

function validateDecimal(value, formValues, rules) {
  const { isRequired, allowZero, places = QUANTITY_PLACES, validate } = rules;
  if (value === null || value === undefined) {
    return !isRequired || t('errors.required');
  }
  if (typeof value !== 'string') {
    const isAmbiguous = listDecimalReadings(value.typedText).length > 1;
    return t(isAmbiguous ? 'errors.ambiguous_number' : 'errors.invalid_number');
  }
  const number = toBig(value);
  if (allowZero ? number.lt(0) : number.lte(0)) {
    return t(allowZero ? 'errors.negative' : 'errors.not_positive');
  }
  if (number.gte(10 ** MAX_INTEGER_DIGITS)) {
    return t('errors.too_large');
  }
  if (!number.round(places).eq(number)) {
    return t('common.maxPlaces', { places });
  }
  return validate?.(value, formValues);
}
