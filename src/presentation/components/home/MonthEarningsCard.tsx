import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Breakdown, BreakdownBucket } from '../../../data/api';
import { formatDate, formatDateRange } from '../../../domain/dates';
import { formatMoneyList, ZERO_MONEY } from '../../../domain/money';
import { formatChange, getChangePercent } from '../../../domain/numbers';
import { useOpenTab } from '../../hooks/useOpenTab';
import { brandColors, radius } from '../../theme';
import { Sparkline } from '../charts/Sparkline';
import { AnimatedMoney, GradientCard, Icon, Row, Text } from '../common';

export const MONTH_CARD_HEIGHT = 148;

const listRunningTotals = (series: BreakdownBucket[]): number[] => {
  let runningTotal = 0;
  return [0, ...series.map(bucket => (runningTotal += Number(bucket.total)))];
};

export const MonthEarningsCard: FC<{ breakdown: Breakdown }> = ({ breakdown }) => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { period, previousPeriod, currencies } = breakdown;
  const [mainMoney = ZERO_MONEY, ...otherMoney] = currencies.map(({ currency, total }) => ({
    currency,
    amount: total,
  }));
  const [main] = currencies;
  const changePercent = main
    ? getChangePercent(Number(main.total), Number(main.previousTotal))
    : null;
  const note = main
    ? otherMoney.length > 0 && t('common.otherCurrencies', { amounts: formatMoneyList(otherMoney) })
    : t('home.noEarnings');

  return (
    <GradientCard
      style={styles.card}
      onPress={() => openTab('Earnings', { period: { period: 'this_month' } })}
    >
      {main && (
        <View style={styles.sparkline}>
          <Sparkline
            values={listRunningTotals(main.series)}
            height={46}
            color={brandColors.onGradient}
          />
        </View>
      )}
      <Row wrap gap={4} justify="space-between">
        <Text variant="secondary" color="onGradientSecondary">
          {t('home.earnedIn', { month: formatDate(period.from, 'MMMM') })}
        </Text>
        {changePercent !== null && (
          <Row gap={5} style={styles.change}>
            <Icon
              name={changePercent < 0 ? 'trending-down' : 'trending-up'}
              size={14}
              color="onGradient"
            />
            <Text variant="caption" weight="semiBold" color="onGradient">
              {t('home.comparison', {
                change: formatChange(changePercent),
                range: formatDateRange(previousPeriod, period.to),
              })}
            </Text>
          </Row>
        )}
      </Row>
      <AnimatedMoney money={mainMoney} color="onGradient" />
      {note && (
        <Text variant="secondary" color="onGradientSecondary">
          {note}
        </Text>
      )}
    </GradientCard>
  );
};

const styles = StyleSheet.create({
  card: { minHeight: MONTH_CARD_HEIGHT, paddingBottom: 36 },
  sparkline: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  change: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: brandColors.gradientOverlay,
  },
});
