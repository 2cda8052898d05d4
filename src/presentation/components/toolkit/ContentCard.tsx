import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ContentItem } from '../../../data/api';
import { useIsOffline } from '../../redux/hooks';
import { createStyleHook, GAP, radius } from '../../theme';
import { Button, Column, Icon, IconButton, Row, Text } from '../common';
import { ArtworkCard } from './ArtworkCard';

interface Props {
  item: ContentItem;
  isSaved: boolean;
  onToggleSaved(): void;
  /** Omitted while the partner may not share links. */
  sharing?: { copyCaption(item: ContentItem): void; openShareSheet(item: ContentItem): void };
}

const RankingReason: FC<{ item: ContentItem }> = ({ item: { matchedStage, matchedAudience } }) => {
  const { t } = useTranslation();
  const reason = matchedStage
    ? t(`toolkit.content.stageReasons.${matchedStage}`)
    : matchedAudience && t(`toolkit.content.audienceReasons.${matchedAudience}`);
  return (
    reason && (
      <Row gap={5}>
        <Icon name={matchedStage ? 'funnel' : 'users'} size={13} color="primary" />
        <Text variant="caption" weight="semiBold" color="primary">
          {reason}
        </Text>
      </Row>
    )
  );
};

export const ContentCard: FC<Props> = ({ item, isSaved, onToggleSaved, sharing }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const saveButton = (
    <IconButton
      icon={isSaved ? 'bookmark-check' : 'bookmark'}
      variant={isSaved ? 'tinted' : 'outline'}
      label={t(isSaved ? 'toolkit.content.unsave' : 'toolkit.content.save', { title: item.title })}
      disabled={isOffline}
      onPress={onToggleSaved}
    />
  );
  return (
    <ArtworkCard imageUrl={item.imageUrl} testID="content-card">
      <Row align="flex-start">
        <Column gap={2} fill>
          <RankingReason item={item} />
          <Text role="heading" variant="heading">
            {item.title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {item.body}
          </Text>
        </Column>
        {!sharing && saveButton}
      </Row>
      <Column gap={6} style={styles.caption}>
        <Text style={styles.captionText}>{item.caption}</Text>
        {sharing && (
          <Row gap={6}>
            <Icon name="shield-check" size={14} color="success" />
            <Text variant="caption" color="textSecondary">
              {t('toolkit.content.additions')}
            </Text>
          </Row>
        )}
      </Column>
      {sharing && (
        <Row gap={8} wrap>
          <View style={styles.action}>
            <Button
              size="small"
              variant="tinted"
              icon="copy"
              label={t('toolkit.content.copy')}
              onPress={() => sharing.copyCaption(item)}
            />
          </View>
          <View style={styles.action}>
            <Button
              size="small"
              icon="share-2"
              label={t('common.share')}
              onPress={() => sharing.openShareSheet(item)}
            />
          </View>
          {saveButton}
        </Row>
      )}
    </ArtworkCard>
  );
};

const useStyles = createStyleHook(colors => ({
  caption: { padding: GAP, borderRadius: radius.input, backgroundColor: colors.background },
  captionText: { fontSize: 14, lineHeight: 20 },
  action: { flexGrow: 1 },
}));
