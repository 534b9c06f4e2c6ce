import { Chip, ChipRow } from '../../components/Chip';

/** One chip for each { value, label } option. */
export function StatusFilter({ options, value, onChange }) {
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
    </ChipRow>
  );
}
