import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';

import { AppText } from './AppText';

interface BarChartProps {
  /** `valueLabel` is drawn above its bar. */
  bars: readonly { label: string; value: number; valueLabel?: string }[];
  highlightedIndex?: number;
  /** What a screen reader says in place of the chart. */
  summary: string;
}

const PLOT_HEIGHT = 60;
// An empty month keeps a sliver, so that the axis stays readable.
const MIN_BAR_HEIGHT = 3;

function BarLabel({ text }: { text: string }) {
  return (
    <AppText
      variant="caption"
      tone="tertiary"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </AppText>
  );
}

export function BarChart({ bars, highlightedIndex, summary }: BarChartProps) {
  const { chartBar, fill } = usePalette();
  const scaleHeight = scaleLinear()
    .domain([0, Math.max(Number.EPSILON, ...bars.map((bar) => bar.value))])
    .range([MIN_BAR_HEIGHT, PLOT_HEIGHT])
    .clamp(true);
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {bars.map(({ label, value, valueLabel }, index) => (
        <View key={index} style={styles.column}>
          {valueLabel ? <BarLabel text={valueLabel} /> : null}
          <View
            style={[
              styles.bar,
              {
                height: scaleHeight(value),
                backgroundColor: index === highlightedIndex ? fill.accent : chartBar,
              },
            ]}
          />
          <BarLabel text={label} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    minHeight: PLOT_HEIGHT + spacing.xl,
  },
  column: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: spacing.xs },
});
