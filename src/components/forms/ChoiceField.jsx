import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Field } from './Field';

/** One of a few { value, label } options, as chips. An optional choice can be unset. */
export function ChoiceField({
  control,
  name,
  label,
  hint,
  options,
  isRequired = true,
  disabled,
}) {
  const { t } = useTranslation();
  const rules = { required: isRequired && t('errors.choice_required') };
  const { field, fieldState } = useController({ control, name, rules });

  function select(value) {
    field.onChange(value === field.value && !isRequired ? null : value);
  }

  return (
    <Field
      label={label}
      isOptional={!isRequired}
      hint={hint}
      error={fieldState.error}
    >
      <Row
        role="radiogroup"
        aria-label={label}
        wrap
        gap="sm"
        style={styles.chips}
      >
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            disabled={disabled}
            onPress={() => select(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0, marginVertical: -4 } });
