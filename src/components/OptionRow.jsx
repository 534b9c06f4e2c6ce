import Check from 'lucide-react-native/icons/check';
import { colors, sizes } from '../theme';
import { ListRow } from './ListRow';

/** A ListRow of a picker, with a tick when it is the current value. */
export function OptionRow({ isSelected, ...props }) {
  return (
    <ListRow
      trailing={isSelected && <Check size={sizes.icon} color={colors.info} />}
      {...props}
    />
  );
}
