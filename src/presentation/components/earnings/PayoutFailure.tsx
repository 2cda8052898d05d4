import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactSupport } from '../../hooks/useContactSupport';
import { Button, Card, Column, ErrorNotice, Text } from '../common';

export const PayoutFailure: FC<{ reason: string | null }> = ({ reason }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const support = useContactSupport();
  return (
    <Card>
      <ErrorNotice message={reason || t('earnings.payout.failure.noReason')} />
      <Column gap={2}>
        <Text role="heading" weight="semiBold">
          {t('earnings.payout.failure.title')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('earnings.payout.failure.message')}
        </Text>
      </Column>
      <Column gap={8}>
        <Button
          size="small"
          icon="landmark"
          label={t('earnings.payout.failure.checkAccount')}
          onPress={() => navigation.navigate('TradingAccount')}
        />
        {support && (
          <Button
            size="small"
            variant="outline"
            icon="mail"
            label={t('common.contactSupport')}
            onPress={support.open}
          />
        )}
      </Column>
    </Card>
  );
};
