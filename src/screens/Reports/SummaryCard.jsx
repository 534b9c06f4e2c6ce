import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card, Panel } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { buildChartBuckets } from './chartBuckets';
import { MeasureText } from './MeasureText';
import { ReportChart } from './ReportChart';
import { formatFigure, getGroupLabel, SUBJECTS } from './subjects';

const MAX_WAREHOUSE_BAR_COUNT = 4;
const MAX_LABEL_LENGTH = 8;
const MINUTES_PER_HOUR = 60;

/** A report's total with its chart; groups are those of the subject's chartGrouping. */
export function SummaryCard({ subject, range, total, groups }) {
  const { t } = useTranslation();
  const { measure, highlights } = SUBJECTS[subject];
  const { period, bars } =
    subject === 'stock'
      ? buildWarehouseBars(groups)
      : buildPeriodBars(range, groups, measure);
  const chartLabel = t(`reports.charts.${subject}`, {
    period: t(`reports.periods.${period}`),
  });
  return (
    <Card>
      <Column gap="none">
        <AppText variant="caption">{t(`reports.totals.${subject}`)}</AppText>
        <MeasureText variant="figure" figures={total} measure={measure} />
      </Column>
      <Column gap="none">
        <ReportChart bars={bars} label={chartLabel} />
        <AppText variant="caption" align="center">
          {chartLabel}
        </AppText>
      </Column>
      {highlights.length > 0 && (
        <Panel>
          <FigureStrip
            figures={highlights.map(name => ({
              label: t(`reports.figures.${name}`),
              value: formatFigure(total, name),
            }))}
          />
        </Panel>
      )}
      {total.unknownCostCount > 0 && (
        <Notice
          tone="warning"
          title={t('reports.unknownCosts', {
            recordCount: total.unknownCostCount,
          })}
          description={t(`reports.unknownCostHints.${subject}`)}
        />
      )}
    </Card>
  );
}

function buildPeriodBars(range, days, measure) {
  const { period, buckets } = buildChartBuckets(range, days, measure);
  const divisor = measure === 'downtimeMinutes' ? MINUTES_PER_HOUR : 1;
  return {
    period,
    bars: buckets.map(({ label, value }) => ({
      label,
      value: value.toNumber() / divisor,
    })),
  };
}

function buildWarehouseBars(warehouses) {
  const bars = warehouses.slice(0, MAX_WAREHOUSE_BAR_COUNT).map(warehouse => ({
    label: getGroupLabel('warehouse', warehouse)
      .split(' ')[0]
      .slice(0, MAX_LABEL_LENGTH),
    value: Number(warehouse.amount),
  }));
  return { period: 'day', bars };
}
