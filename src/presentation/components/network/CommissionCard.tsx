import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoneyList, ZERO_MONEY, type Money } from '../../../domain/money';
import { AnimatedMoney, GradientCard, Text } from '../common';

export const COMMISSION_CARD_HEIGHT = 120;

interface Props {
  label: string;
  /** One total per currency; the first is shown large. */
  commissions: Money[];
  note: string;
}

export const CommissionCard: FC<Props> = ({ label, commissions, note }) => {
  const { t } = useTranslation();
  const [mainMoney = ZERO_MONEY, ...otherMoney] = commissions;
  return (
    <GradientCard testID="network-commission">
      <Text variant="secondary" color="onGradientSecondary">
        {label}
      </Text>
      <AnimatedMoney money={mainMoney} color="onGradient" />
      {otherMoney.length > 0 && (
        <Text weight="semiBold" color="onGradient">
          {t('common.otherCurrencies', { amounts: formatMoneyList(otherMoney) })}
        </Text>
      )}
      <Text variant="secondary" color="onGradientSecondary">
        {note}
      </Text>
    </GradientCard>
  );
};
