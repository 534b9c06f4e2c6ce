import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/forms/Field';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { colors, radii } from '../../theme';
import { DayLabel } from './DayLabel';
import { formatWeekday } from './weeks';

/** Toggles dates; selection is the result of useMultiSelection. */
export function DayPicker({ dates, selection }) {
  const { t } = useTranslation();
  return (
    <Field label={t('personnel.assign.days')} error={selection.error}>
      <Row wrap gap="none" style={styles.days}>
        {dates.map(date => {
          const isSelected = selection.isSelected(date);
          return (
            <Touchable
              key={date}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatWeekday(date)}
              onPress={() => selection.toggle(date)}
              style={styles.target}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <DayLabel
                  date={date}
                  color={isSelected ? 'onBrand' : undefined}
                />
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  days: { marginHorizontal: -2 },
  // Seven touch targets do not fit in one row, so the weekend wraps.
  target: { width: '20%', padding: 2 },
  day: {
    paddingVertical: 6,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedDay: { borderColor: colors.brand, backgroundColor: colors.brand },
});
