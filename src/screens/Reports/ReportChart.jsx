import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { colors, fonts, spacing } from '../../theme';
import { toBig } from '../../utils/decimals';
import { formatNumber } from '../../utils/format';

const CHART_HEIGHT = 190;
const MAX_BAR_WIDTH = 32;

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
  const maxValue = Math.max(...bars.map(bar => bar.value));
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
          yTickCount={4}
          formatXLabel={index => bars[index].label}
          formatYLabel={formatAxisValue}
          renderBar={({ bar }) => renderBar(bar, bar.value === maxValue)}
          accessibilityLabel={label}
        />
      )}
    </View>
  );
}

function renderBar({ key, x, y, width, height }, isHighest) {
  const barWidth = Math.min(width, MAX_BAR_WIDTH);
  return (
    <Rect
      key={key}
      x={x + (width - barWidth) / 2}
      y={y}
      width={barWidth}
      height={height}
      rx={Math.min(4, barWidth / 3)}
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
