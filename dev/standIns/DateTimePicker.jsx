import { DateTimeSheet } from '../../src/components/pickers/DateTimeSheet';
import { colors, fonts, radii, sizes, spacing } from '../../src/theme';

const INPUT_STYLE = {
  height: sizes.control,
  padding: `0 ${spacing.lg}px`,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.field,
  color: colors.text,
  font: `17px ${fonts.bold}`,
};

export function DateTimePicker(props) {
  return (
    <DateTimeSheet
      {...props}
      renderInput={(draft, setDraft) => (
        <input
          type={props.mode}
          aria-label={props.title}
          defaultValue={draft}
          onChange={event => setDraft(event.target.value)}
          style={INPUT_STYLE}
        />
      )}
    />
  );
}
