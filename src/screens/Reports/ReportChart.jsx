import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { colors, fonts, spacing } from '../../theme';
import { toBig } from '../../utils/decimals';
import { formatNumber } from '../../utils/format';

const CHART_HEIGHT = 190;
// A bar's share of its slot, and of the whole chart when there are few bars.
const MAX_SLOT_SHARE = 0.66;
const MAX_CHART_SHARE = 0.12;

const CHART_THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.border,
  axis: colors.border,
  text: colors.textSecondary,
  mutedText: colors.textSecondary,
  series: [colors.brand],
  typography: { fontFamily: fonts.medium, axisLabelSize: 12 },
};

/** A bar chart of { label, value } bars, whose highest bar has the accent colour. */
export function ReportChart({ bars, label }) {
  const [width, setWidth] = useState(0);
  const values = bars.map(bar => bar.value);
  const highestIndex = values.indexOf(Math.max(...values));
  return (
    <View
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={bars.map((bar, index) => ({
            index: `${index}`,
            value: bar.value,
          }))}
          xKey="index"
          yKey="value"
          width={width}
          height={CHART_HEIGHT}
          theme={CHART_THEME}
          barWidthRatio={Math.min(
            MAX_SLOT_SHARE,
            MAX_CHART_SHARE * bars.length,
          )}
          yTickCount={4}
          formatXLabel={index => bars[index].label}
          formatYLabel={formatAxisValue}
          renderBar={({ bar }) =>
            renderBar(bar, bar.dataIndex === highestIndex)
          }
          accessibilityLabel={label}
        />
      )}
    </View>
  );
}

function renderBar({ key, x, y, width, height }, isHighest) {
  return (
    <Rect
      key={key}
      x={x}
      y={y}
      width={width}
      height={height}
      rx={Math.min(4, width / 3)}
      fill={isHighest ? colors.accent : colors.brand}
    />
  );
}

function formatAxisValue(value) {
  const format = divisor => formatNumber(toBig(value / divisor).round(2));
  if (Math.abs(value) >= 1e6) {
    return t('reports.millions', { value: format(1e6) });
  }
  return Math.abs(value) >= 1e4
    ? t('reports.thousands', { value: format(1e3) })
    : format(1);
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginHorizontal: -spacing.sm },
});
