import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getItemId } from '../../../utils/getItemId';
import { EmptyState, IconButton, Row, Text } from '../../components/common';
import { Screen, ScreenList, TabHeader } from '../../components/layout';
import { EmptyNetwork } from '../../components/network/EmptyNetwork';
import { NetworkSummary, NetworkSummarySkeleton } from '../../components/network/NetworkSummary';
import { SearchHeader } from '../../components/network/SearchHeader';
import { SortPicker } from '../../components/network/SortPicker';
import { SubPartnerRow } from '../../components/network/SubPartnerRow';
import { useNetwork } from '../../components/network/useNetwork';
import { PeriodPicker } from '../../components/periods';
import { QueryView } from '../../components/query';
import { RowsSkeleton } from '../../components/skeletons';

export const NetworkScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { summaryQuery, listQuery, period, searchText, ...filters } = useNetwork();
  const network = summaryQuery.data;
  const isSearching = searchText !== null;
  const hasSubPartners = network !== undefined && network.subPartnerCount > 0;

  const listHeader = (
    <>
      {!isSearching && (
        <QueryView query={summaryQuery} skeleton={<NetworkSummarySkeleton />} hidesError>
          {data => <NetworkSummary network={data} />}
        </QueryView>
      )}
      {hasSubPartners && (
        <Row gap={8} style={styles.listTitle}>
          <Text role="heading" variant="heading" style={styles.heading}>
            {t('network.list.title')}
          </Text>
          <SortPicker
            currencies={network.commissions.map(money => money.currency)}
            value={filters.sort}
            onChange={filters.changeSort}
          />
          {!isSearching && (
            <IconButton
              icon="search"
              label={t('network.list.search')}
              onPress={filters.openSearch}
            />
          )}
        </Row>
      )}
    </>
  );

  const empty = hasSubPartners ? (
    <EmptyState
      icon="search-x"
      tone="neutral"
      title={t('network.list.noMatchesTitle')}
      message={t('network.list.noMatches')}
    />
  ) : (
    <EmptyNetwork invite={network?.invite ?? null} />
  );

  return (
    <Screen
      header={
        isSearching ? (
          <SearchHeader
            value={searchText}
            onChange={filters.changeSearchText}
            onClose={filters.closeSearch}
          />
        ) : (
          <TabHeader title={t('network.title')}>
            <PeriodPicker value={period} onChange={filters.changePeriod} />
          </TabHeader>
        )
      }
    >
      <ScreenList
        key={isSearching ? 'search' : 'overview'}
        layout="rows"
        query={listQuery}
        queries={[summaryQuery]}
        offlineHint={hasSubPartners ? t('network.offlineHint') : undefined}
        items={listQuery.items}
        getItemKey={getItemId}
        renderItem={subPartner => (
          <SubPartnerRow
            subPartner={subPartner}
            onPress={() =>
              navigation.navigate('SubPartner', { subPartnerId: subPartner.id, period })
            }
          />
        )}
        skeleton={<RowsSkeleton />}
        header={listHeader}
        empty={empty}
        footer={
          listQuery.items.length > 0 && (
            <Text variant="caption" color="textSecondary" style={styles.note}>
              {t('network.list.activeNote')}
            </Text>
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  listTitle: { marginBottom: -4 },
  heading: { flexGrow: 1, paddingLeft: 4 },
  note: { paddingHorizontal: 4 },
});
