import { useController } from 'react-hook-form';

/** A form field that holds a list of selected values, at least one of them. */
export function useMultiSelection({ control, name, requiredMessage }) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: values => values.length > 0 || requiredMessage },
  });
  const isSelected = value => field.value.includes(value);
  return {
    values: field.value,
    error: fieldState.error,
    isSelected,
    select: field.onChange,
    toggle: value =>
      field.onChange(
        isSelected(value)
          ? field.value.filter(other => other !== value)
          : [...field.value, value],
      ),
  };
}
