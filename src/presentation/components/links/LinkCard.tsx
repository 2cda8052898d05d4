import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Link } from '../../../data/api';
import { formatCount } from '../../../domain/numbers';
import { GUTTER } from '../../theme';
import { Badge, Card, Icon, IconButton, Row, Text, Touchable } from '../common';

const Count: FC<{ count: number; unit: string }> = ({ count, unit }) => (
  <Text variant="secondary" color="textSecondary">
    <Text variant="secondary" weight="semiBold">
      {formatCount(count)}
    </Text>
    {` ${unit}`}
  </Text>
);

export const LinkCard: FC<{ link: Link; onCopy(link: Link): void }> = ({ link, onCopy }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card testID="link-card" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('LinkDetail', { linkId: link.id })}
        style={styles.summary}
      >
        <Row gap={8}>
          <Text weight="semiBold">{link.label}</Text>
          {link.isDefault && <Badge label={t('links.default')} />}
        </Row>
        <Row wrap style={styles.facts}>
          <Count count={link.clickCount} unit={t('links.clickUnit', { count: link.clickCount })} />
          <Count
            count={link.signupCount}
            unit={t('links.signupUnit', { count: link.signupCount })}
          />
          {link.campaign !== null && (
            <Row gap={4} style={styles.campaign}>
              <Icon name="tag" size={13} color="textSecondary" />
              <Text variant="secondary" color="textSecondary" numberOfLines={1}>
                {link.campaign}
              </Text>
            </Row>
          )}
        </Row>
      </Touchable>
      {!link.archived && (
        <IconButton
          variant="tinted"
          icon="copy"
          label={t('links.copyNamedLink', { label: link.label })}
          onPress={() => onCopy(link)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 0, paddingRight: 12 },
  summary: { flex: 1, gap: 2, paddingLeft: GUTTER, paddingVertical: 13 },
  facts: { rowGap: 2 },
  campaign: { maxWidth: '100%' },
});
