import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EarningsCard, EarningsCardCurrency } from '../../../../data/api';
import { formatMoney } from '../../../../domain/money';
import { usePeriodLabel } from '../../../hooks/usePeriodLabel';
import { createStyleHook } from '../../../theme';
import { Column, Figure, Row, Text } from '../../common';
import { CardFrame } from './CardFrame';

const MAX_GROUP_COUNT = 4;

const CurrencySummary: FC<{ earnings: EarningsCardCurrency }> = ({ earnings }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currency, total, groups } = earnings;
  const maxAmount = Math.max(...groups.map(group => Math.abs(Number(group.amount))));
  const hiddenCount = groups.length - MAX_GROUP_COUNT;
  return (
    <Column gap={8}>
      <Figure variant="metric" text={formatMoney({ currency, amount: total })} />
      {groups.slice(0, MAX_GROUP_COUNT).map(({ groupKey, name, amount }) => (
        <Column key={groupKey} gap={4}>
          <Row gap={8}>
            <Text variant="secondary" numberOfLines={1} fill>
              {name}
            </Text>
            <Text variant="secondary" weight="semiBold">
              {formatMoney({ currency, amount })}
            </Text>
          </Row>
          {groups.length > 1 && Number(amount) !== 0 && (
            <View
              style={[
                styles.bar,
                Number(amount) < 0 && styles.negativeBar,
                { width: `${(Math.abs(Number(amount)) / maxAmount) * 100}%` },
              ]}
            />
          )}
        </Column>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('assistant.cards.moreGroups', { count: hiddenCount })}
        </Text>
      )}
    </Column>
  );
};

export const EarningsSummary: FC<{ card: EarningsCard }> = ({ card }) => {
  const { t } = useTranslation();
  const getPeriodLabel = usePeriodLabel();
  return (
    <CardFrame caption={t('assistant.cards.earnings', { period: getPeriodLabel(card.period) })}>
      <Column gap={18}>
        {card.currencies.map(earnings => (
          <CurrencySummary key={earnings.currency} earnings={earnings} />
        ))}
      </Column>
    </CardFrame>
  );
};

const useStyles = createStyleHook(colors => ({
  bar: { minWidth: 5, height: 5, borderRadius: 2.5, backgroundColor: colors.series1 },
  negativeBar: { backgroundColor: colors.danger },
}));
