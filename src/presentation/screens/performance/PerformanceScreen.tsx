import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, Notice, RowGroup } from '../../components/common';
import { Screen, ScreenScrollView, TabHeader } from '../../components/layout';
import { FunnelCard, FunnelSkeleton } from '../../components/performance/FunnelCard';
import { KpiTiles } from '../../components/performance/KpiTiles';
import { LinkFilter } from '../../components/performance/LinkFilter';
import { DEFAULT_PERFORMANCE_PERIOD, PeriodTabs } from '../../components/performance/PeriodTabs';
import { SharePrompt } from '../../components/performance/SharePrompt';
import { QueryView } from '../../components/query';
import { TilesSkeleton } from '../../components/skeletons';
import { useFeature } from '../../hooks/useAccount';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useTabParams } from '../../hooks/useTabParams';

export const PerformanceScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ period = DEFAULT_PERFORMANCE_PERIOD, linkId, linkLabel }, setParams] =
    useTabParams<'Performance'>();
  const funnelQuery = useCachedQuery('getFunnel', { ...period, linkId });
  const kpisQuery = useCachedQuery('getKpis', { ...period, linkId });
  const canListLinks = useFeature('link_sharing');
  const linksQuery = useCachedQuery('listLinks', undefined, { skip: !canListLinks });
  const links = canListLinks ? linksQuery.data?.results : undefined;
  const selectedLink = links?.find(link => link.id === linkId);
  const isEmpty = funnelQuery.data?.hasEvents === false;

  const selectLink = (id: string | undefined) => setParams({ linkId: id, linkLabel: undefined });
  const askWhy = () =>
    navigation.navigate('Assistant', {
      question: t('performance.funnel.question'),
      period,
      linkId,
    });

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Performance')}>
          {links && <LinkFilter links={links} linkId={linkId} onChange={selectLink} />}
        </TabHeader>
      }
    >
      {/* The key returns to the top when another screen selects a link. */}
      <ScreenScrollView
        key={linkId}
        queries={[funnelQuery, kpisQuery, ...(canListLinks ? [linksQuery] : [])]}
      >
        <PeriodTabs value={period} onChange={value => setParams({ period: value })} />
        {linkId && (
          <Notice
            icon="link"
            message={selectedLink?.label ?? linkLabel ?? t('performance.linkFilter.one')}
            action={{
              label: t('performance.linkFilter.clear'),
              onPress: () => selectLink(undefined),
            }}
          />
        )}
        <QueryView
          query={funnelQuery}
          skeleton={<FunnelSkeleton />}
          isEmpty={funnel => !funnel.hasEvents}
          empty={<SharePrompt links={links} selectedLink={selectedLink} />}
        >
          {funnel => <FunnelCard funnel={funnel} onAskWhy={askWhy} />}
        </QueryView>
        {!isEmpty && (
          <QueryView
            query={kpisQuery}
            hidesError={!funnelQuery.data}
            skeleton={
              <>
                <TilesSkeleton />
                <TilesSkeleton />
              </>
            }
          >
            {kpis => <KpiTiles kpis={kpis} />}
          </QueryView>
        )}
        {funnelQuery.data && (!isEmpty || linkId) && (
          <RowGroup>
            <ListRow
              leading={<IconTile icon="list-ordered" />}
              title={t('performance.compare.title')}
              subtitle={t('performance.compare.entry')}
              onPress={() => navigation.navigate('CompareLinks', { period })}
            />
          </RowGroup>
        )}
      </ScreenScrollView>
    </Screen>
  );
};
