import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup } from '../../components/common';
import { AccountStatusBanner } from '../../components/compliance/AccountStatusBanner';
import { DisclosureUpdateNotice } from '../../components/compliance/DisclosureUpdateNotice';
import { RiskFooter } from '../../components/compliance/RiskFooter';
import { PayoutRow } from '../../components/earnings/PayoutRow';
import { DefaultLinkCard } from '../../components/home/DefaultLinkCard';
import { HomeHeader } from '../../components/home/HomeHeader';
import { MONTH_CARD_HEIGHT, MonthEarningsCard } from '../../components/home/MonthEarningsCard';
import { TierCard } from '../../components/home/TierCard';
import { Screen, ScreenScrollView } from '../../components/layout';
import { ClientTiles } from '../../components/performance/ClientTiles';
import { QueryView } from '../../components/query';
import { SkeletonBlock, TilesSkeleton } from '../../components/skeletons';
import { useAccountQuery, usePartner } from '../../hooks/useAccount';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useTabPrefetch } from '../../hooks/useTabPrefetch';
import { radius } from '../../theme';

const THIS_MONTH = { period: 'this_month' } as const;

export const HomeScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const partner = usePartner();
  const accountQuery = useAccountQuery();
  const earningsQuery = useCachedQuery('getCommissions', { ...THIS_MONTH, groupBy: 'type' });
  const kpisQuery = useCachedQuery('getKpis', THIS_MONTH);
  const payoutsQuery = useCachedQuery('listPayouts', {});
  const latestPayout = payoutsQuery.data?.results[0];
  useTabPrefetch(
    [earningsQuery, kpisQuery].every(query => query.data && !query.isFetching && !query.error),
  );

  return (
    <Screen header={<HomeHeader />}>
      <ScreenScrollView queries={[accountQuery, earningsQuery, kpisQuery, payoutsQuery]}>
        <AccountStatusBanner />
        <DisclosureUpdateNotice />
        <QueryView
          query={earningsQuery}
          skeleton={<SkeletonBlock height={MONTH_CARD_HEIGHT} borderRadius={radius.gradientCard} />}
        >
          {breakdown => <MonthEarningsCard breakdown={breakdown} />}
        </QueryView>
        {partner.defaultLink && <DefaultLinkCard link={partner.defaultLink} />}
        {partner.creditAccountId === null && (
          <RowGroup>
            <ListRow
              leading={<IconTile icon="landmark" tone="warning" />}
              title={t('home.tradingAccount.title')}
              subtitle={t('home.tradingAccount.message')}
              onPress={() => navigation.navigate('TradingAccount')}
            />
          </RowGroup>
        )}
        <QueryView query={kpisQuery} skeleton={<TilesSkeleton />} hidesError={!earningsQuery.data}>
          {kpis => (
            <ClientTiles
              kpis={kpis}
              onPress={() => openTab('Performance', { period: THIS_MONTH })}
            />
          )}
        </QueryView>
        <TierCard progress={partner.tierProgress} />
        {latestPayout && (
          <RowGroup>
            <PayoutRow payout={latestPayout} />
          </RowGroup>
        )}
        <RiskFooter />
      </ScreenScrollView>
    </Screen>
  );
};
