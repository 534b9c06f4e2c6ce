import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/Chip';
import { DateRangeFilter } from '../../components/DateRangeFilter';
import { EmptyState } from '../../components/EmptyState';
import { ExportButton } from '../../components/ExportButton';
import { FilterChips } from '../../components/FilterChips';
import { MenuChip } from '../../components/MenuChip';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TabBar } from '../../components/TabBar';
import { useReport } from '../../hooks/useReports';
import { colors, spacing } from '../../theme';
import { getPresetRange } from '../../utils/dateRanges';
import { RankedTable } from './RankedTable';
import { SUBJECTS } from './subjects';
import { SummaryCard } from './SummaryCard';

export function ReportsScreen({ route }) {
  const { t } = useTranslation();
  const [subject, setSubject] = useState(route.params?.subject ?? 'production');
  const [range, setRange] = useState(
    route.params?.range ?? getPresetRange('lastSevenDays'),
  );
  const tabs = Object.keys(SUBJECTS).map(value => ({
    value,
    label: t(`reports.subjects.${value}`),
  }));
  const params = {
    subject,
    groupBy: SUBJECTS[subject].chartGrouping,
    ...range,
  };
  return (
    <Screen
      title={t('modules.reports')}
      actions={<ExportButton path="/exports/reports" params={params} />}
      tabBar={<TabBar tabs={tabs} value={subject} onChange={setSubject} />}
    >
      <Report
        key={subject}
        params={params}
        range={range}
        onRangeChange={setRange}
      />
    </Screen>
  );
}

function Report({ params, range, onRangeChange }) {
  const { t } = useTranslation();
  const { subject } = params;
  const { rankings } = SUBJECTS[subject];
  const [groupBy, setGroupBy] = useState(rankings[0]);
  const [chosenUnit, setChosenUnit] = useState('pcs');
  const query = useReport(params);
  // Production has one total per unit, since kg cannot be added to pieces.
  const totals = query.data?.totals ?? [];
  const total = totals.find(({ unit }) => unit === chosenUnit) ?? totals[0];
  const unit = total?.unit ?? undefined;

  return (
    <>
      {subject !== 'stock' && (
        <View style={styles.filters}>
          <ChipRow>
            <DateRangeFilter isCompact value={range} onChange={onRangeChange} />
            {totals.length > 1 && (
              <MenuChip
                title={t('pickers.productUnit')}
                options={totals.map(option => ({
                  value: option.unit,
                  label: t('reports.unit', { unit: t(`units.${option.unit}`) }),
                }))}
                value={unit}
                onChange={setChosenUnit}
              />
            )}
          </ChipRow>
        </View>
      )}
      <QueryContent query={query}>
        {({ items }) =>
          total ? (
            <ScrollContent isRefreshable>
              <SummaryCard
                subject={subject}
                range={range}
                total={total}
                groups={items.filter(item => item.unit === unit)}
              />
              {rankings.length > 1 && (
                <FilterChips
                  options={rankings.map(value => ({
                    value,
                    label: t(`reports.rankings.${value}`),
                  }))}
                  value={groupBy}
                  onChange={setGroupBy}
                />
              )}
              <RankedTable params={{ ...params, groupBy, unit }} />
            </ScrollContent>
          ) : (
            <EmptyState
              icon={ChartColumn}
              title={t('reports.emptyTitle')}
              hint={t(`reports.emptyHints.${subject}`)}
            />
          )
        }
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    marginBottom: -spacing.sm,
    zIndex: 1,
    backgroundColor: colors.page,
  },
});
