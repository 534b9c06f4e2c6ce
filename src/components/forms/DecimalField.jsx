import { useTranslation } from 'react-i18next';
import { MONEY_PLACES } from '../../config/limits';
import { Field } from './Field';
import { ReadingChoice } from './ReadingChoice';
import { TextBox } from './TextBox';
import { useDecimalField } from './useDecimalField';

/** A number field; see useDecimalField for its value and rules. unit is an API unit. */
export function DecimalField({
  label,
  hint,
  unit,
  suffix,
  fill,
  placeholder,
  readOnly,
  ...rules
}) {
  const { t } = useTranslation();
  const field = useDecimalField(rules);
  return (
    <Field
      label={label}
      isOptional={!rules.isRequired}
      hint={hint}
      error={field.error}
      fill={fill}
    >
      <TextBox
        label={label}
        suffix={unit ? t(`units.${unit}`) : suffix}
        placeholder={placeholder}
        readOnly={readOnly}
        hasError={Boolean(field.error)}
        {...field.inputProps}
      />
      <ReadingChoice field={field} />
    </Field>
  );
}

export function MoneyField(props) {
  return <DecimalField places={MONEY_PLACES} suffix="₺" {...props} />;
}

export function VatRateField(props) {
  const { t } = useTranslation();
  return (
    <DecimalField
      name="vatRate"
      label={t('common.vatRate')}
      suffix="%"
      places={2}
      isRequired
      allowZero
      validate={rate => Number(rate) <= 100 || t('errors.out_of_range')}
      {...props}
    />
  );
}
