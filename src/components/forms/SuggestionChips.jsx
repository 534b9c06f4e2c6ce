import { useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '../Chip';

/** Common values of the form's text field called name; a tap fills the field. */
export function SuggestionChips({ form, name, suggestions }) {
  const value = useWatch({ control: form.control, name });
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {suggestions.map(text => (
        <Chip
          key={text}
          label={text}
          isSelected={text === value}
          onPress={() =>
            form.setValue(name, text, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      ))}
    </ChipRow>
  );
}
