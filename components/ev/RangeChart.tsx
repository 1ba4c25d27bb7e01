import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Polygon } from 'react-native-svg';

import { AppText } from '@components/ui/AppText';
import { usePalette } from '@context/AppearanceContext';
import type { RangeTrend } from '@lib/domain/rangeTrend';
import { layOutRangeChart, type Position } from '@lib/format/rangeChartLayout';

interface RangeChartProps {
  trend: RangeTrend;
  /** What a screen reader says in place of the chart. */
  summary: string;
}

const HEIGHT = 176;
const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 16;
/** Beyond this count the points shrink to faint dots, so that the line stays visible. */
const MAX_SPARSE_POINT_COUNT = 40;

/** One path holds every point: a native view for each of 1,000 readings would stall the list. */
function createPointsPath(points: readonly Position[], radius: number): string {
  const arc = `a${radius},${radius} 0 1,0`;
  const circle = `m${-radius},0${arc} ${2 * radius},0${arc} ${-2 * radius},0`;
  return points.map(({ x, y }) => `M${x.toFixed(1)},${y.toFixed(1)}${circle}`).join('');
}

export function RangeChart({ trend, summary }: RangeChartProps) {
  const { border, card, tones } = usePalette();
  const [width, setWidth] = useState(0);
  const { plot, points, start, end, rangeTicks, dateTicks } = layOutRangeChart(
    trend,
    width,
    HEIGHT,
  );
  const color = tones.accent.text;
  const isSparse = points.length <= MAX_SPARSE_POINT_COUNT;
  const pointsPath = isSparse ? (
    <Path
      testID="range-points"
      d={createPointsPath(points, 4)}
      fill={card}
      stroke={color}
      strokeWidth={2}
    />
  ) : (
    <Path testID="range-points" d={createPointsPath(points, 1.5)} fill={color} opacity={0.35} />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={HEIGHT}>
            {rangeTicks.map(({ offset }) => (
              <Line
                key={offset}
                x1={plot.left}
                x2={width}
                y1={offset}
                y2={offset}
                stroke={border}
              />
            ))}
            <Polygon
              points={[
                start.x,
                start.y,
                end.x,
                end.y,
                end.x,
                plot.bottom,
                start.x,
                plot.bottom,
              ].join()}
              fill={color}
              opacity={0.1}
            />
            <Line
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
              stroke={color}
              strokeWidth={3}
              strokeLinecap="round"
            />
            {pointsPath}
          </Svg>
          {rangeTicks.map(({ label, offset }) => (
            <AppText
              key={offset}
              variant="caption"
              tone="tertiary"
              allowFontScaling={false}
              style={[styles.rangeLabel, { top: offset - LABEL_HEIGHT / 2 }]}
            >
              {label}
            </AppText>
          ))}
          {dateTicks.map(({ label, offset }) => (
            <AppText
              key={offset}
              variant="caption"
              tone="tertiary"
              align="center"
              allowFontScaling={false}
              style={[styles.dateLabel, { left: offset - LABEL_WIDTH / 2 }]}
            >
              {label}
            </AppText>
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  rangeLabel: { position: 'absolute', left: 0 },
  dateLabel: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
