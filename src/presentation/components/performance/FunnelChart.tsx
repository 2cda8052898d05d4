import type { TFunction } from 'i18next';
import { Fragment, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Funnel, FunnelStage, StageCount } from '../../../data/api';
import { formatCount, formatPercent } from '../../../domain/numbers';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useTheme } from '../../theme';
import { getFunnelBarWidths } from '../charts/funnelLayout';
import { Badge, Column, Icon, Row, Text } from '../common';

const BAR_SHAPE = { height: 14, rx: 5 };
const MARKERS = {
  biggestDropOff: { tone: 'danger', icon: 'trending-down' },
  lowestConversion: { tone: 'warning', icon: undefined },
} as const;
const LOSS_FILLS = {
  biggestDropOff: { color: 'danger', opacity: 0.25 },
  lowestConversion: { color: 'series3', opacity: 0.4 },
} as const;

type Marker = keyof typeof MARKERS;

/** Finds the marker of the step that ends at `stage`. */
const findMarker = (funnel: Funnel, stage: FunnelStage): Marker | undefined =>
  (['biggestDropOff', 'lowestConversion'] as const).find(
    marker => funnel[marker]?.toStage === stage,
  );

const describeConversion = (t: TFunction, { stage, conversionPct }: StageCount): string =>
  t(`performance.reached.${stage}`, {
    figure:
      conversionPct === null ? t('performance.funnel.noConversion') : formatPercent(conversionPct),
  });

const summarizeFunnel = (t: TFunction, funnel: Funnel): string =>
  funnel.stages
    .map(stageCount => {
      const marker = findMarker(funnel, stageCount.stage);
      const count = t('performance.funnel.spokenStage', {
        stage: t(`performance.stages.${stageCount.stage}`),
        clientCount: formatCount(stageCount.clientCount),
      });
      const conversion = stageCount.conversionPct !== null && describeConversion(t, stageCount);
      return [count, conversion, marker && t(`performance.funnel.${marker}`)]
        .filter(Boolean)
        .join(', ');
    })
    .join('. ');

const Step: FC<{ from: StageCount; to: StageCount; marker?: Marker }> = ({ from, to, marker }) => {
  const { t } = useTranslation();
  const earlierStage = t(`performance.reached.${from.stage}`, {
    figure: t('performance.funnel.some'),
  });
  return (
    <Column gap={0} testID={`funnel-step:${to.stage}`} style={styles.step}>
      <Row wrap gap={4} justify="space-between" style={styles.conversion}>
        <Row gap={5}>
          <Icon name="corner-down-right" size={14} color="textSecondary" />
          <Text variant="secondary" color="textSecondary">
            {describeConversion(t, to)}
          </Text>
        </Row>
        {marker && <Badge {...MARKERS[marker]} label={t(`performance.funnel.${marker}`)} />}
      </Row>
      {to.conversionPct !== null && to.conversionPct > 100 && (
        <Text variant="caption" color="textSecondary">
          {t('performance.funnel.aboveFullConversion', { earlierStage })}
        </Text>
      )}
    </Column>
  );
};

/** On a marked step, a tint as long as the previous bar shows the clients who were lost. */
export const FunnelChart: FC<{ funnel: Funnel }> = ({ funnel }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const progress = useEntranceProgress();
  const { stages } = funnel;
  const barWidths = getFunnelBarWidths(
    stages.map(({ clientCount }) => clientCount),
    width * progress,
  );

  return (
    <View accessible role="img" aria-label={summarizeFunnel(t, funnel)} onLayout={handleLayout}>
      {stages.map((stageCount, index) => {
        const { stage, clientCount } = stageCount;
        const previous = stages[index - 1];
        const marker = findMarker(funnel, stage);
        const lossFill = marker && LOSS_FILLS[marker];
        return (
          <Fragment key={stage}>
            {previous && <Step from={previous} to={stageCount} marker={marker} />}
            <Column gap={3} testID={`funnel-stage:${stage}`}>
              <Row>
                <Text weight="semiBold" fill>
                  {t(`performance.stages.${stage}`)}
                </Text>
                <Text weight="bold">{formatCount(clientCount)}</Text>
              </Row>
              <Svg aria-hidden width={width} height={BAR_SHAPE.height}>
                <Rect {...BAR_SHAPE} width={width} fill={colors.muted} />
                {lossFill && (
                  <Rect
                    {...BAR_SHAPE}
                    width={barWidths[index - 1]}
                    fill={colors[lossFill.color]}
                    fillOpacity={lossFill.opacity}
                  />
                )}
                <Rect
                  {...BAR_SHAPE}
                  testID="funnel-bar"
                  width={barWidths[index]}
                  fill={colors.series1}
                />
              </Svg>
            </Column>
          </Fragment>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  step: { paddingTop: 5, paddingBottom: 2 },
  conversion: { minHeight: 22 },
});
