import { useState } from 'react';
import { Chip } from './Chip';
import { OptionSheet } from './sheets/OptionSheet';

/** A filter that opens a sheet of { value, label } options; undefined means all. */
export function MenuChip({ title, allLabel, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const allOptions = allLabel
    ? [{ value: undefined, label: allLabel }, ...options]
    : options;
  const selectedOption = allOptions.find(option => option.value === value);
  return (
    <>
      <Chip
        hasMenu
        label={selectedOption?.label ?? title}
        isSelected={Boolean(allLabel) && value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={allOptions}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
