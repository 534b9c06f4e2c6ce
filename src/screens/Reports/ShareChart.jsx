import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { colors, radii } from '../../theme';
import { sumDecimals, toBig } from '../../utils/decimals';
import { formatNumber } from '../../utils/format';
import { getGroupLabel, getMeasure } from './subjects';

const CHART_SIZE = 104;
const CHART_THEME = { background: colors.card, plotBackground: colors.card };
const SLICE_COLORS = [colors.brand, colors.accent, colors.info, colors.pending];

/** The shares of a ranking's largest groups as a donut, with the others as one slice. */
export function ShareChart({ report, params }) {
  const { t } = useTranslation();
  const measure = getMeasure(params);
  const values = report.items.map(group => toBig(group[measure]));
  // The total includes the groups beyond the ranking's limit.
  const total =
    report.groupCount > values.length
      ? toBig(report.totals[0][measure])
      : sumDecimals(values);
  // A share needs a whole of several parts, none of them negative.
  if (
    values.some(value => value.lt(0)) ||
    values.filter(value => value.gt(0)).length < 2
  ) {
    return null;
  }

  const largestValues = values.slice(0, SLICE_COLORS.length);
  const slices = [
    ...largestValues.map((value, index) => ({
      label: getGroupLabel(params.groupBy, report.items[index]),
      value: value.toNumber(),
      color: SLICE_COLORS[index],
    })),
    {
      label: t('reports.otherGroups'),
      value: total.minus(sumDecimals(largestValues)).toNumber(),
      color: colors.inputBorder,
    },
  ].filter(slice => slice.value > 0);

  return (
    <Card>
      <Row wrap style={styles.content}>
        <DonutChart
          data={slices}
          valueKey="value"
          labelKey="label"
          colorKey="color"
          width={CHART_SIZE}
          height={CHART_SIZE}
          theme={CHART_THEME}
          legend={false}
          sliceSeparator
          accessibilityLabel={t(`reports.rankings.${params.groupBy}`)}
        />
        <Column gap="sm" style={styles.legend}>
          {slices.map(({ label, value, color }) => (
            <Row key={color} gap="sm">
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText variant="caption" numberOfLines={2} style={styles.label}>
                {label}
              </AppText>
              <AppText variant="label" style={styles.share}>
                {`%${formatNumber(toBig(value).times(100).div(total).round())}`}
              </AppText>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A legend that is too wide to stand beside the chart moves under it.
  content: { justifyContent: 'center' },
  legend: { flexGrow: 1, flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  label: { flexShrink: 1 },
  share: { marginLeft: 'auto' },
});
