import { Chip, ChipGroup } from '../Chip';
import { Field } from './Field';
import { useChoiceField } from './useChoiceField';

/** One of a few { value, label, disabled } options, as chips. An optional choice can be unset. */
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
      <ChipGroup role="radiogroup" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            disabled={disabled || option.disabled}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
