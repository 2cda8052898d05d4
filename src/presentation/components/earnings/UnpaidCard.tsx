import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Balance } from '../../../data/api';
import { formatMoney, formatMoneyList, ZERO_MONEY } from '../../../domain/money';
import { Card, Column, Figure, IconTile, Row, Text } from '../common';

export const UnpaidCard: FC<{ balance: Balance }> = ({ balance }) => {
  const { t } = useTranslation();
  const [mainMoney = ZERO_MONEY, ...otherMoney] = balance.unpaid;
  const hasNegativeAmount = balance.unpaid.some(money => Number(money.amount) < 0);
  return (
    <Card testID="unpaid-balance">
      <Row>
        <IconTile icon="hourglass" />
        <Column fill gap={0}>
          <Text variant="secondary" color="textSecondary">
            {t('earnings.unpaid.label')}
          </Text>
          <Figure variant="metric" text={formatMoney(mainMoney)} />
          {otherMoney.length > 0 && (
            <Text variant="secondary" weight="semiBold">
              {t('common.otherCurrencies', { amounts: formatMoneyList(otherMoney) })}
            </Text>
          )}
        </Column>
      </Row>
      <Text variant="secondary" color="textSecondary">
        {hasNegativeAmount && `${t('earnings.unpaid.negative')} `}
        {balance.payoutScheduleText}
      </Text>
    </Card>
  );
};
