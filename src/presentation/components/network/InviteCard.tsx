import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invite } from '../../../data/api';
import { createStyleHook } from '../../theme';
import { Button, Card, Column, IconButton, Row, Text } from '../common';
import { useInviteActions } from './useInviteActions';

export const INVITE_CARD_HEIGHT = 80;

export const InviteCard: FC<{ invite: Invite }> = ({ invite }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copyCode, shareInvite } = useInviteActions();
  return (
    <Card style={styles.card}>
      <Row wrap gap={8} justify="space-between">
        <Column gap={0}>
          <Text variant="secondary" color="textSecondary">
            {t('network.invite.label')}
          </Text>
          <Text testID="invite-code" variant="metric" style={styles.code}>
            {invite.code}
          </Text>
        </Column>
        <Row gap={8}>
          <IconButton
            variant="tinted"
            icon="copy"
            label={t('network.invite.copy')}
            onPress={() => copyCode(invite)}
          />
          <Button
            size="small"
            icon="share-2"
            label={t('network.invite.share')}
            onPress={() => shareInvite(invite)}
          />
        </Row>
      </Row>
    </Card>
  );
};

const useStyles = createStyleHook(colors => ({
  card: { borderStyle: 'dashed', borderColor: colors.primary },
  code: { fontSize: 20, letterSpacing: 1.5 },
}));
