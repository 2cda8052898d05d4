import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FunnelCard } from '../../../../data/api';
import { formatCompactNumber, formatCount } from '../../../../domain/numbers';
import { usePeriodLabel } from '../../../hooks/usePeriodLabel';
import { createStyleHook } from '../../../theme';
import { Column, Row, Text } from '../../common';
import { CardFrame } from './CardFrame';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
/** A longer count does not fit above its bar. */
const MAX_EXACT_COUNT = 99_999;

export const FunnelSummary: FC<{ card: FunnelCard }> = ({ card: { funnel, linkLabel } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const getPeriodLabel = usePeriodLabel();
  const maxCount = Math.max(...funnel.stages.map(stage => stage.clientCount), 1);
  const spokenSummary = funnel.stages
    .map(({ stage, clientCount }) =>
      t('assistant.cards.stageCount', {
        stage: t(`assistant.cards.stages.${stage}`),
        clients: formatCount(clientCount),
      }),
    )
    .join(', ');
  return (
    <CardFrame
      caption={t('assistant.cards.funnel', {
        period: getPeriodLabel(funnel.period),
        link: linkLabel ?? t('assistant.cards.allLinks'),
      })}
    >
      <Row accessible role="img" aria-label={spokenSummary} gap={5} align="flex-end">
        {funnel.stages.map(({ stage, clientCount }) => (
          <Column key={stage} gap={3} fill>
            <Text
              variant="caption"
              weight="bold"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {clientCount > MAX_EXACT_COUNT
                ? formatCompactNumber(clientCount)
                : formatCount(clientCount)}
            </Text>
            <View
              style={[
                styles.bar,
                clientCount === 0 && styles.emptyBar,
                { height: Math.max((clientCount / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT) },
              ]}
            />
            <Text
              variant="tab"
              weight="regular"
              color="textSecondary"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`assistant.cards.stages.${stage}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </CardFrame>
  );
};

const useStyles = createStyleHook(colors => ({
  bar: { borderRadius: 5, backgroundColor: colors.series1 },
  emptyBar: { backgroundColor: colors.border },
}));
