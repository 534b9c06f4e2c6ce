import { OptionRow } from '../OptionRow';
import { Sheet } from './Sheet';

/** Chooses one of a short list of { value, label, description } options. */
export function OptionSheet({ title, options, value, onSelect, onClose }) {
  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {options.map((option, index) => (
        <OptionRow
          key={index}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === value}
          onPress={() => {
            onClose();
            onSelect(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}
