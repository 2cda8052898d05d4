import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ContentItem } from '../../../data/api';
import { getItemId } from '../../../utils/getItemId';
import { useCopy } from '../../hooks/useCopy';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSharing } from '../../hooks/useSharing';
import { Chip, EmptyState, Row } from '../common';
import { ScreenList } from '../layout';
import { useSheet } from '../sheets';
import { ArtworkCardsSkeleton } from './ArtworkCard';
import { ContentCard } from './ContentCard';
import { getFeedArgs } from './feedArgs';
import { ContentShareSheet } from './ContentShareSheet';
import { LinkChoiceChip } from './LinkChoiceChip';
import { useLinkChoice } from './useLinkChoice';
import { useSavedContent } from './useSavedContent';

export const ContentFeed: FC = () => {
  const { t } = useTranslation();
  const copy = useCopy();
  const { buildMessage, runIfAcknowledged } = useSharing();
  const { isSaved, toggleSaved } = useSavedContent();
  const linkChoice = useLinkChoice();
  const shareSheet = useSheet();
  const [sharedItem, setSharedItem] = useState<ContentItem>();
  const [showsSaved, setShowsSaved] = useState(false);
  const feed = usePagedQuery(
    'listContent',
    showsSaved ? { saved: true } : getFeedArgs(),
    getItemId,
  );
  const { link } = linkChoice;

  const sharing = link && {
    copyCaption: ({ caption }: ContentItem) =>
      runIfAcknowledged(() =>
        copy(buildMessage({ text: caption, url: link.url }), t('toolkit.content.copied')),
      ),
    openShareSheet: (item: ContentItem) =>
      runIfAcknowledged(() => {
        setSharedItem(item);
        shareSheet.open();
      }),
  };

  const filters = (
    <Row gap={8} justify="space-between" style={styles.filters}>
      <Row role="radiogroup" aria-label={t('toolkit.content.filterLabel')} gap={8}>
        <Chip
          label={t('toolkit.content.forYou')}
          isSelected={!showsSaved}
          onPress={() => setShowsSaved(false)}
        />
        <Chip
          icon="bookmark"
          label={t('toolkit.content.saved')}
          isSelected={showsSaved}
          onPress={() => setShowsSaved(true)}
        />
      </Row>
      <LinkChoiceChip {...linkChoice} />
    </Row>
  );

  const empty = showsSaved ? (
    <EmptyState
      icon="bookmark"
      title={t('toolkit.content.emptySavedTitle')}
      message={t('toolkit.content.emptySavedMessage')}
      action={{
        label: t('toolkit.content.browse'),
        variant: 'tinted',
        onPress: () => setShowsSaved(false),
      }}
    />
  ) : (
    <EmptyState
      icon="images"
      title={t('toolkit.content.emptyTitle')}
      message={t('toolkit.content.emptyMessage')}
      action={{
        label: t('common.retry'),
        variant: 'tinted',
        icon: 'refresh-cw',
        isLoading: feed.isFetching,
        onPress: feed.refetch,
      }}
    />
  );

  return (
    <>
      <ScreenList
        query={feed}
        items={feed.items}
        getItemKey={getItemId}
        renderItem={item => (
          <ContentCard
            item={item}
            isSaved={isSaved(item)}
            onToggleSaved={() => toggleSaved(item)}
            sharing={sharing ?? undefined}
          />
        )}
        layout="cards"
        header={filters}
        skeleton={<ArtworkCardsSkeleton />}
        empty={empty}
        offlineHint={t('toolkit.content.offlineHint')}
      />
      {sharedItem && link && (
        <ContentShareSheet {...shareSheet.props} item={sharedItem} link={link}>
          <LinkChoiceChip {...linkChoice} />
        </ContentShareSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({ filters: { marginTop: -2, marginBottom: -4 } });
