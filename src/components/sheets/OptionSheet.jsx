import Check from 'lucide-react-native/icons/check';
import { colors, sizes } from '../../theme';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

/** Chooses one of a short list of { value, label, description } options. */
export function OptionSheet({ title, options, value, onSelect, onClose }) {
  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {options.map((option, index) => (
        <ListRow
          key={index}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          trailing={
            option.value === value && (
              <Check size={sizes.icon} color={colors.info} />
            )
          }
          onPress={() => {
            onClose();
            onSelect(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}
