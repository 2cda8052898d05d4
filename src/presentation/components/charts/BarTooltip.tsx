import type { FC } from 'react';
import { View } from 'react-native';
import { createStyleHook, radius } from '../../theme';
import { Row, Text } from '../common';
import type { StackedBar } from './stackedBar';
import { Swatch } from './Swatch';

interface Props {
  bar: StackedBar;
  /** The x coordinates of the bar's edges. */
  barLeft: number;
  barRight: number;
  chartWidth: number;
}

const BAR_CLEARANCE = 6;
/** Lets the tooltip use the padding of the card around the chart. */
const OVERHANG = 10;

/** Sits beside its bar, on the side with more space. */
export const BarTooltip: FC<Props> = ({ bar, barLeft, barRight, chartWidth }) => {
  const styles = useStyles();
  const side =
    barLeft > chartWidth - barRight
      ? [styles.before, { right: chartWidth - barLeft + BAR_CLEARANCE }]
      : [styles.after, { left: barRight + BAR_CLEARANCE }];
  return (
    <View style={[styles.area, side]}>
      <View testID="chart-tooltip" style={styles.tooltip}>
        <View>
          <Text variant="caption" color="textSecondary">
            {bar.title}
          </Text>
          <Text weight="bold">{bar.totalText}</Text>
        </View>
        {bar.segments.map((segment, index) => (
          <Row key={index} gap={5}>
            <Swatch color={segment.color} />
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
              {segment.name}
            </Text>
            <Text variant="caption" weight="semiBold" style={styles.value}>
              {segment.valueText}
            </Text>
          </Row>
        ))}
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  area: { position: 'absolute', top: 0, pointerEvents: 'none' },
  before: { left: -OVERHANG, alignItems: 'flex-end' },
  after: { right: -OVERHANG, alignItems: 'flex-start' },
  tooltip: {
    maxWidth: '100%',
    gap: 3,
    paddingHorizontal: 9,
    paddingVertical: 8,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  name: { flexGrow: 1 },
  value: { flexShrink: 0 },
}));
