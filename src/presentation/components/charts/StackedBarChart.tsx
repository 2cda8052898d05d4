import { Fragment, useState, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { fonts, useTheme } from '../../theme';
import { BarTooltip } from './BarTooltip';
import type { StackedBar } from './stackedBar';
import {
  createValueAxis,
  createValueScale,
  findBarIndex,
  getBarCenter,
  getBarWidth,
  layoutStack,
  listLabelledIndexes,
} from './stackedBarLayout';

interface Props {
  bars: StackedBar[];
  /** What a screen reader says in place of the drawing. */
  summary: string;
  formatTick(value: number): string;
}

const PLOT_HEIGHT = 140;
export const STACKED_CHART_HEIGHT = PLOT_HEIGHT + 20;
const LABEL_FONT = { fontFamily: fonts.regular, fontSize: 11 };
const LABEL_CHARACTER_WIDTH = 6.4;
const LABEL_GAP = 8;
/** A touch that first moves this far sideways is a drag; one that moves down first scrolls. */
const DRAG_THRESHOLD = 8;

const estimateWidth = (labels: string[]): number =>
  Math.max(...labels.map(label => label.length)) * LABEL_CHARACTER_WIDTH;

const Chart: FC<Props & { width: number }> = ({ bars, formatTick, width }) => {
  const { colors } = useTheme();
  const progress = useEntranceProgress();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const axis = createValueAxis(bars.map(bar => bar.segments.map(segment => segment.value)));
  const getY = createValueScale(axis, PLOT_HEIGHT);
  const left = estimateWidth(axis.ticks.map(formatTick)) + LABEL_GAP;
  const plot = { left, width: width - left, barCount: bars.length };
  const barWidth = getBarWidth(plot);
  const getBarLeft = (index: number) => getBarCenter(plot, index) - barWidth / 2;
  const axisLabelWidth = estimateWidth(bars.map(bar => bar.axisLabel));
  const selectedBar = selectedIndex === null ? undefined : bars[selectedIndex];

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setSelectedIndex(findBarIndex(plot, x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      const index = findBarIndex(plot, x);
      setSelectedIndex(current => (current === index ? null : index));
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false}>
        <Svg aria-hidden width={width} height={STACKED_CHART_HEIGHT}>
          {axis.ticks.map(tick => (
            <Fragment key={tick}>
              <Line
                testID={tick === 0 ? 'chart-baseline' : undefined}
                x1={left}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={tick === 0 && axis.min < 0 ? colors.controlBorder : colors.border}
              />
              <SvgText {...LABEL_FONT} x={0} y={getY(tick) + 4} fill={colors.textSecondary}>
                {formatTick(tick)}
              </SvgText>
            </Fragment>
          ))}
          {selectedIndex !== null && (
            <Line
              x1={getBarCenter(plot, selectedIndex)}
              x2={getBarCenter(plot, selectedIndex)}
              y1={0}
              y2={PLOT_HEIGHT}
              stroke={colors.controlBorder}
              strokeDasharray="2 3"
            />
          )}
          {bars.map((bar, barIndex) => (
            <G
              key={bar.title}
              testID="chart-bar"
              opacity={selectedBar && selectedBar !== bar ? 0.3 : 1}
              transform={`translate(0 ${getY(0) * (1 - progress)}) scale(1 ${progress})`}
            >
              {layoutStack(bar.segments, getY).map((segment, index) => (
                <Rect
                  key={index}
                  y={segment.y}
                  height={segment.height}
                  x={getBarLeft(barIndex)}
                  width={barWidth}
                  rx={Math.min(barWidth / 4, segment.height / 2, 3)}
                  fill={colors[segment.color]}
                />
              ))}
            </G>
          ))}
          {listLabelledIndexes(plot, axisLabelWidth + 2 * LABEL_GAP).map(index => (
            <SvgText
              key={index}
              {...LABEL_FONT}
              x={Math.min(getBarCenter(plot, index), width - axisLabelWidth / 2)}
              y={STACKED_CHART_HEIGHT - 4}
              textAnchor="middle"
              fill={colors.textSecondary}
            >
              {bars[index]?.axisLabel}
            </SvgText>
          ))}
        </Svg>
        {selectedBar && selectedIndex !== null && (
          <BarTooltip
            bar={selectedBar}
            barLeft={getBarLeft(selectedIndex)}
            barRight={getBarLeft(selectedIndex) + barWidth}
            chartWidth={width}
          />
        )}
      </View>
    </GestureDetector>
  );
};

/** A tap or a sideways drag selects a bar. Change its `key` to clear the selection. */
export const StackedBarChart: FC<Props> = props => {
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View
      accessible
      role="img"
      aria-label={props.summary}
      onLayout={handleLayout}
      style={styles.chart}
    >
      {width > 0 && <Chart {...props} width={width} />}
    </View>
  );
};

const styles = StyleSheet.create({ chart: { height: STACKED_CHART_HEIGHT, zIndex: 1 } });
