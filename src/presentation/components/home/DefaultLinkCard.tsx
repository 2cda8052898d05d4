import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkSummary } from '../../../data/api';
import { useSharing } from '../../hooks/useSharing';
import { Badge, Button, Card, Column, Row, Text } from '../common';
import { LinkAddress } from '../links/LinkAddress';

export const DefaultLinkCard: FC<{ link: LinkSummary }> = ({ link }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copyLink, shareMessage, getLinkContent } = useSharing();
  return (
    <Card>
      <Column gap={0}>
        <Row>
          <Text role="heading" weight="semiBold" fill>
            {t('home.link.title')}
          </Text>
          <Badge tone="success" label={t('home.link.live')} />
        </Row>
        <LinkAddress link={link} />
      </Column>
      <Row gap={8}>
        <Button
          fill
          size="small"
          variant="tinted"
          icon="copy"
          label={t('common.copy')}
          onPress={() => copyLink(link)}
        />
        <Button
          fill
          size="small"
          icon="share-2"
          label={t('common.share')}
          onPress={() => shareMessage(getLinkContent(link))}
        />
        <Button
          fill
          size="small"
          variant="tinted"
          icon="qr-code"
          label={t('home.link.qr')}
          onPress={() => navigation.navigate('LinkDetail', { linkId: link.id })}
        />
      </Row>
    </Card>
  );
};
