import NativePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { DateTimeSheet } from '../components/pickers/DateTimeSheet';
import { colors } from '../theme';
import { getInitialPickerValue } from '../utils/pickerValues';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const MONDAY = 1;

/** The platform's picker, open while mounted. mode is "date" or "time"; value is text in its pattern. */
export function DateTimePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDialog {...props} />
  ) : (
    <IosSheet {...props} />
  );
}

// The library's component reopens the dialog, and resets the selection,
// whenever a callback prop changes. Its imperative API does not.
function AndroidDialog({ mode, value, onSelect, onClose }) {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toLocalDate(getInitialPickerValue(mode, value), mode),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.dismiss') },
      onValueChange: (_event, date) => onSelect(format(date, PATTERNS[mode])),
      onDismiss: () => onClose(),
      onError: () => onClose(),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

function IosSheet(props) {
  const { mode } = props;
  return (
    <DateTimeSheet
      {...props}
      renderInput={(draft, setDraft) => (
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale="tr-TR"
          themeVariant="light"
          accentColor={colors.brand}
          value={toLocalDate(draft, mode)}
          onValueChange={(_event, date) =>
            setDraft(format(date, PATTERNS[mode]))
          }
          style={styles.picker}
        />
      )}
    />
  );
}

function toLocalDate(text, mode) {
  return parse(text, PATTERNS[mode], new Date());
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
