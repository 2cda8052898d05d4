import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Link, LinkSummary, PatchedLinkChangesRequest } from '../../../data/api';
import { formatCount } from '../../../domain/numbers';
import {
  Button,
  DetailRow,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  showToast,
  StatTile,
} from '../../components/common';
import { DisclosureUpdateNotice } from '../../components/compliance/DisclosureUpdateNotice';
import { Screen, ScreenScrollView, StackHeader } from '../../components/layout';
import { LinkActionsSheet } from '../../components/links/LinkActionsSheet';
import { MessagePreview } from '../../components/links/MessagePreview';
import { QrCard } from '../../components/links/QrCard';
import { ShareShortcuts } from '../../components/links/ShareShortcuts';
import { QueryView } from '../../components/query';
import { useSheet } from '../../components/sheets';
import { SkeletonBlock, TilesSkeleton } from '../../components/skeletons';
import { usePartner } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCachedQuery, type QueryState } from '../../hooks/useCachedQuery';
import { useLinkWrites } from '../../hooks/useLinkWrites';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useSharing } from '../../hooks/useSharing';
import { useRouteParams } from '../../navigation/types';
import { useIsOffline } from '../../redux/hooks';
import { radius } from '../../theme';

const LinkDetail: FC<{ link: LinkSummary | Link; query: QueryState }> = ({ link, query }) => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isOffline = useIsOffline();
  const actionsSheet = useSheet();
  const { needsAcknowledgement, copyLink, shareMessage, getLinkContent } = useSharing();
  const { updateLink } = useLinkWrites();
  const changeLink = useAction(async (changes: PatchedLinkChangesRequest, confirmation: string) => {
    await updateLink(link.id, changes);
    showToast(confirmation);
  });
  const content = getLinkContent(link);

  const footer = link.archived ? (
    <Button
      icon="archive-restore"
      label={t('links.actions.restore')}
      disabled={isOffline}
      isLoading={changeLink.isRunning}
      onPress={() => changeLink.run({ archived: false }, t('links.actions.restored'))}
    />
  ) : (
    <Row gap={10}>
      <Button
        fill
        variant="tinted"
        icon="copy"
        label={t('links.copyLink')}
        onPress={() => copyLink(link)}
      />
      <Button fill icon="share-2" label={t('common.share')} onPress={() => shareMessage(content)} />
    </Row>
  );

  return (
    <Screen
      footer={footer}
      header={
        <StackHeader title={link.label}>
          <IconButton
            icon="ellipsis"
            label={t('common.moreActions')}
            isLoading={changeLink.isRunning}
            onPress={actionsSheet.open}
          />
        </StackHeader>
      }
    >
      <ScreenScrollView queries={[query]} offlineHint={t('links.offlineHint')}>
        <DisclosureUpdateNotice />
        {link.archived && (
          <EmptyState
            icon="archive"
            tone="neutral"
            title={t('links.detail.archivedTitle')}
            message={t('links.detail.archivedMessage')}
          />
        )}
        {!link.archived && !needsAcknowledgement && (
          <>
            <QrCard link={link} />
            <ShareShortcuts content={content} />
          </>
        )}
        {'clickCount' in link && (
          <Row>
            <StatTile label={t('links.detail.clicks')} value={formatCount(link.clickCount)} />
            <StatTile label={t('links.detail.signups')} value={formatCount(link.signupCount)} />
          </Row>
        )}
        <RowGroup>
          <ListRow
            leading={<IconTile icon="funnel" />}
            title={t('links.detail.funnel')}
            onPress={() => openTab('Performance', { linkId: link.id })}
          />
          {link.isDefault && (
            <DetailRow label={t('links.detail.status')} value={t('links.detail.defaultStatus')} />
          )}
          {link.campaign !== null && (
            <DetailRow label={t('links.detail.campaign')} value={link.campaign} />
          )}
        </RowGroup>
        {!link.archived && <MessagePreview content={content} />}
      </ScreenScrollView>
      <LinkActionsSheet {...actionsSheet.props} link={link} onChange={changeLink.run} />
    </Screen>
  );
};

export const LinkDetailScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linkId } = useRouteParams<'LinkDetail'>();
  const { defaultLink } = usePartner();
  const query = useCachedQuery('listLinks', undefined);
  // The default link comes with the account, so its QR code never waits for the counts.
  const link = [...(query.data?.results ?? []), defaultLink].find(item => item?.id === linkId);
  if (link) {
    return <LinkDetail link={link} query={query} />;
  }

  const skeleton = (
    <>
      <SkeletonBlock height={350} borderRadius={radius.card} />
      <TilesSkeleton />
    </>
  );
  return (
    <Screen header={<StackHeader />}>
      <ScreenScrollView queries={[query]}>
        <QueryView
          query={query.isFetching ? { ...query, data: undefined } : query}
          skeleton={skeleton}
        >
          {() => (
            <EmptyState
              icon="unlink"
              title={t('links.missing.title')}
              message={t('links.missing.message')}
              action={{
                variant: 'tinted',
                label: t('links.missing.action'),
                onPress: navigation.goBack,
              }}
            />
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
};
