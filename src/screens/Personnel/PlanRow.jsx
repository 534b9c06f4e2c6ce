import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../theme';
import { formatNumber } from '../../utils/format';
import { ShiftBadge } from './ShiftBadge';
import { formatWeekday, listWeekDates } from './weeks';

// Leaves seven 48 dp cells at a width of 360 dp.
export const PLAN_GUTTER = spacing.sm;

/** A person's week: their total hours, and a cell for each day. */
export function PlanRow({
  person,
  weekStart,
  templates,
  onPersonPress,
  onDatePress,
}) {
  const { t } = useTranslation();
  const hours = formatNumber((person.minuteCount / 60).toFixed(2));
  return (
    <View style={styles.row}>
      <Touchable onPress={onPersonPress} style={styles.person}>
        <AppText variant="title" numberOfLines={1} style={styles.name}>
          {person.name}
        </AppText>
        <AppText variant="caption" numberOfLines={1} style={styles.role}>
          {person.active ? person.role : t('common.inactive')}
        </AppText>
        <AppText variant="caption">{t('dates.hours', { hours })}</AppText>
      </Touchable>
      <Row gap="none" align="stretch">
        {listWeekDates(weekStart).map(date => (
          <PlanCell
            key={date}
            person={person}
            date={date}
            templates={templates}
            onPress={() => onDatePress(date)}
          />
        ))}
      </Row>
    </View>
  );
}

function PlanCell({ person, date, templates, onPress }) {
  const { t } = useTranslation();
  const shifts = person.assignments.filter(shift => shift.date === date);
  const isFree = shifts.length === 0;
  const label = t('personnel.plan.cell', {
    name: person.name,
    day: formatWeekday(date),
    shifts:
      shifts.map(shift => shift.template.name).join(', ') ||
      t('personnel.plan.noShift'),
  });
  return (
    <Touchable
      aria-label={label}
      disabled={isFree && !person.active}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.cell, isFree && styles.freeCell]}>
        {isFree && <Plus size={sizes.smallIcon} color={colors.textSecondary} />}
        {shifts.map(shift => (
          <ShiftBadge
            key={shift.id}
            fill
            template={shift.template}
            templates={templates}
          />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 3, paddingBottom: spacing.sm },
  person: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
  },
  name: { flexShrink: 1 },
  role: { flex: 1 },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 2 },
  cell: { flexGrow: 1, gap: 2, overflow: 'hidden', borderRadius: 10 },
  freeCell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
});
