import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { StatusChip } from '../../components/StatusChip';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../theme';
import { getToday } from '../../utils/dates';
import { DayLabel } from './DayLabel';
import { PLAN_GUTTER } from './PlanRow';
import { formatTemplateLabel, getTemplateTone } from './shiftTemplates';
import { addWeeks, formatWeek, getWeekStart, listWeekDates } from './weeks';

/** The week switcher, the legend and the day columns, which stay above the grid. */
export function WeekHeader({ weekStart, templates, onWeekChange }) {
  const today = getToday();
  return (
    <Column gap="sm" style={styles.header}>
      <WeekSwitcher weekStart={weekStart} onWeekChange={onWeekChange} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.legend}
        contentContainerStyle={styles.legendContent}
      >
        {templates
          .filter(template => template.active)
          .map(template => (
            <StatusChip
              key={template.id}
              label={formatTemplateLabel(template)}
              tone={getTemplateTone(template)}
            />
          ))}
      </ScrollView>
      <View style={styles.days}>
        {listWeekDates(weekStart).map(date => (
          <View key={date} style={[styles.day, date === today && styles.today]}>
            <DayLabel
              date={date}
              color={date === today ? 'brand' : undefined}
            />
          </View>
        ))}
      </View>
    </Column>
  );
}

function WeekSwitcher({ weekStart, onWeekChange }) {
  const { t } = useTranslation();
  const currentWeekStart = getWeekStart();
  const isCurrent = weekStart === currentWeekStart;
  return (
    <Row gap="none">
      <IconButton
        icon={ChevronLeft}
        label={t('personnel.plan.previousWeek')}
        onPress={() => onWeekChange(addWeeks(weekStart, -1))}
      />
      <Touchable
        onPress={isCurrent ? undefined : () => onWeekChange(currentWeekStart)}
        style={styles.title}
      >
        <AppText variant="heading">{formatWeek(weekStart)}</AppText>
        {!isCurrent && (
          <AppText variant="badge" color="info">
            {t('personnel.plan.currentWeek')}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t('personnel.plan.nextWeek')}
        onPress={() => onWeekChange(addWeeks(weekStart, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.md, marginBottom: -spacing.sm },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  legend: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.xs,
  },
  legendContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  days: {
    flexDirection: 'row',
    marginHorizontal: PLAN_GUTTER - spacing.lg,
    paddingHorizontal: 3,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  day: { flex: 1, paddingVertical: 2, borderRadius: radii.field },
  today: { backgroundColor: colors.tint },
});
