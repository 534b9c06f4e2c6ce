import { Chip, ChipRow } from './Chip';

/** A row with one chip for each { value, label } option; children are further chips. */
export function FilterChips({ options, value, onChange, children }) {
  return (
    <ChipRow>
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
