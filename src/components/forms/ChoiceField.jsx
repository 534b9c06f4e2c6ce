import { StyleSheet } from 'react-native';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Field } from './Field';
import { useChoiceField } from './useChoiceField';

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
  const { field, fieldState } = useChoiceField({ control, name, isRequired });

  function selectValue(value) {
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
            onPress={() => selectValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0, marginVertical: -4 } });
