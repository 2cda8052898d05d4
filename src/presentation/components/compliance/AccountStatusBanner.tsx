import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartner } from '../../hooks/useAccount';
import { useContactSupport } from '../../hooks/useContactSupport';
import { Button, Card, Column, IconTile, Row, Text } from '../common';

/** Explains a review or a suspension; an active account shows nothing. */
export const AccountStatusBanner: FC = () => {
  const { t } = useTranslation();
  const { status } = usePartner();
  const support = useContactSupport();
  if (status === 'active') {
    return null;
  }
  return (
    <Card role="status">
      <Row align="flex-start">
        <IconTile icon={status === 'suspended' ? 'circle-pause' : 'hourglass'} tone="warning" />
        <Column gap={2} fill>
          <Text weight="semiBold">{t(`compliance.status.${status}.title`)}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`compliance.status.${status}.message`)}
          </Text>
        </Column>
      </Row>
      {support && (
        <Button
          variant="tinted"
          size="small"
          icon="mail"
          label={support.email}
          onPress={support.open}
        />
      )}
    </Card>
  );
};
