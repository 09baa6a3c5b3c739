import type { ColorName } from '@tafaddal/domain';
import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { Text } from '@/components/ui/text';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTheme } from '@/theme/theme.hook';
import { CHART, useStyles } from './bar-chart.styles';

const TICK_COUNT = 4;
const MAX_BAR_WIDTH = 56;
const MIN_STEP_FOR_VALUE_LABELS = 28;

interface BarChartProps {
  /** The accessible name, which must carry the values. */
  label: string;
  bars: { key: string; label: string; value: number }[];
  color: ColorName;
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
}

/** Bars run in the reading direction. Labels are Text, so that they get the font and the text direction of the app. */
export function BarChart({ label, bars, color, selectedKey, onSelect }: BarChartProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const isRtl = useDirection() === 'rtl';
  const [width, setWidth] = useState(0);

  const getOffset = scaleLinear([-0.5, bars.length - 0.5], [CHART.axisWidth, width]);
  const getX = scaleLinear([0, width], isRtl ? [width, 0] : [0, width]);
  const maxValue = Math.max(...bars.map(({ value }) => value));
  const getY = scaleLinear([0, maxValue], [CHART.height - CHART.bottom, CHART.top]).nice(TICK_COUNT);
  const ticks = getY.ticks(TICK_COUNT).filter(Number.isInteger);
  const step = getOffset(1) - getOffset(0);
  const barWidth = Math.min(step * 0.7, MAX_BAR_WIDTH);
  const labelInterval = Math.ceil(CHART.labelWidth / step);
  const hasAxisLabel = (index: number): boolean =>
    index % labelInterval === 0 && getOffset(index) + CHART.labelWidth / 4 <= width;

  const renderLabel = (text: string | number, index: number, top: number): ReactNode => (
    <View key={index} style={[styles.barLabel, { top, start: getOffset(index) - CHART.labelWidth / 2 }]}>
      <Text variant="caption" color="textMuted" align="center" allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > CHART.axisWidth && (
        <>
          <Svg width={width} height={CHART.height}>
            {ticks.map((tick) => (
              <Line
                key={tick}
                x1={getX(CHART.axisWidth)}
                x2={getX(width)}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.border}
              />
            ))}
            {bars.map(({ key, value }, index) => (
              <Rect
                key={key}
                x={getX(getOffset(index)) - barWidth / 2}
                y={getY(value)}
                width={barWidth}
                height={getY(0) - getY(value)}
                rx={Math.min(4, barWidth / 4)}
                fill={colors[color]}
                opacity={(selectedKey ?? key) === key ? 1 : 0.4}
              />
            ))}
          </Svg>
          {ticks.map((tick) => (
            <View key={tick} style={[styles.tickLabel, { top: getY(tick) - CHART.labelHeight / 2 }]}>
              <Text variant="caption" color="textMuted" allowFontScaling={false}>
                {tick}
              </Text>
            </View>
          ))}
          {step >= MIN_STEP_FOR_VALUE_LABELS &&
            bars.map(({ value }, index) => renderLabel(value, index, getY(value) - CHART.top))}
          {bars.map(
            (bar, index) => hasAxisLabel(index) && renderLabel(bar.label, index, CHART.height - CHART.labelHeight),
          )}
          <View style={styles.touchAreas}>
            {bars.map(({ key }) => (
              <View
                key={key}
                style={styles.touchArea}
                onTouchStart={() => onSelect(key)}
                onPointerEnter={() => onSelect(key)}
                onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && onSelect(null)}
              />
            ))}
          </View>
        </>
      )}
    </View>
  );
}
