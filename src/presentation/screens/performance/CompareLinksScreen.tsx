import { useNavigation } from '@react-navigation/native';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LinkResult } from '../../../data/api';
import { PROGRAMME_CURRENCY } from '../../../domain/money';
import { formatCount } from '../../../domain/numbers';
import { getItemId } from '../../../utils/getItemId';
import { Column, EmptyState, Row, SegmentedControl, Text } from '../../components/common';
import { CurrencyPicker } from '../../components/earnings/CurrencyPicker';
import { SearchField } from '../../components/forms';
import { Screen, ScreenList, StackHeader } from '../../components/layout';
import {
  filterLinks,
  getMetricValue,
  LINK_FILTERS,
  MIN_CLICKS_FOR_REVIEW,
  searchLinks,
  sortLinks,
  type LinkFilterName,
  type LinkSort,
} from '../../components/performance/linkComparison';
import { LinkResultSheet } from '../../components/performance/LinkResultSheet';
import { LinkTableHeader, LinkTableRow } from '../../components/performance/LinkTable';
import { DEFAULT_PERFORMANCE_PERIOD } from '../../components/performance/PeriodTabs';
import { PeriodPicker } from '../../components/periods';
import { useSheet } from '../../components/sheets';
import { RowsSkeleton } from '../../components/skeletons';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOpenTab } from '../../hooks/useOpenTab';
import { usePeriodLabel } from '../../hooks/usePeriodLabel';
import { useRouteParams } from '../../navigation/types';
import { GUTTER } from '../../theme';

const REVIEW_RULE = { minClickCount: MIN_CLICKS_FOR_REVIEW };

const NoLinks: FC<{ filter: LinkFilterName; search: string }> = ({ filter, search }) => {
  const { t } = useTranslation();
  return search ? (
    <EmptyState
      icon="search"
      title={t('performance.compare.noMatches')}
      message={t('common.noMatches', { search })}
    />
  ) : (
    <EmptyState
      icon="circle-check"
      tone="success"
      title={t(`performance.compare.empty.${filter}.title`)}
      message={t(`performance.compare.empty.${filter}.message`, REVIEW_RULE)}
    />
  );
};

export const CompareLinksScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const getPeriodLabel = usePeriodLabel();
  const params = useRouteParams<'CompareLinks'>();
  const [period, setPeriod] = useState(params?.period ?? DEFAULT_PERFORMANCE_PERIOD);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<LinkFilterName>('all');
  const [sort, setSort] = useState<LinkSort>({ metric: 'clickCount', direction: 'descending' });
  const [preferredCurrency, setPreferredCurrency] = useState<string>();
  const [sheetLink, setSheetLink] = useState<LinkResult>();
  const sheet = useSheet();
  const query = useCachedQuery('compareLinks', period);

  const { currencies = [], results = [] } = query.data ?? {};
  const currency =
    currencies.find(code => code === preferredCurrency) ?? currencies[0] ?? PROGRAMME_CURRENCY;
  const matches = searchLinks(results, search);
  const links = sortLinks(filterLinks(matches, filter), sort, currency);
  const maxValue = Math.max(...results.map(link => getMetricValue(link, sort.metric, currency)));

  const controls = query.data && (
    <Column gap={8} style={styles.controls}>
      <Row gap={8}>
        <Column fill>
          <SearchField
            label={t('performance.compare.search')}
            value={search}
            onChange={setSearch}
          />
        </Column>
        <CurrencyPicker currencies={currencies} value={currency} onChange={setPreferredCurrency} />
      </Row>
      <SegmentedControl
        label={t('performance.compare.filterLabel')}
        options={LINK_FILTERS.map(name => ({
          value: name,
          label: t(`performance.compare.filters.${name}`, {
            linkCount: formatCount(filterLinks(matches, name).length),
          }),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <Column gap={0}>
        <Text variant="caption" color="textSecondary" align="center">
          {t(`performance.compare.filterNotes.${filter}`, {
            ...REVIEW_RULE,
            period: getPeriodLabel(query.data.period),
          })}
        </Text>
        <LinkTableHeader sort={sort} onChange={setSort} />
      </Column>
    </Column>
  );

  return (
    <Screen
      header={
        <>
          <StackHeader title={t('performance.compare.title')}>
            <PeriodPicker value={period} onChange={setPeriod} />
          </StackHeader>
          {controls}
        </>
      }
    >
      {/* The key returns to the first row when the order or the selection changes. */}
      <ScreenList
        key={[filter, sort.metric, sort.direction, search].join()}
        query={query}
        items={links}
        getItemKey={getItemId}
        layout="rows"
        renderItem={link => (
          <LinkTableRow
            link={link}
            currency={currency}
            sortMetric={sort.metric}
            maxValue={maxValue}
            onPress={() => {
              setSheetLink(link);
              sheet.open();
            }}
          />
        )}
        skeleton={<RowsSkeleton count={8} />}
        empty={<NoLinks filter={filter} search={search.trim()} />}
      />
      {sheetLink && (
        <LinkResultSheet
          {...sheet.props}
          link={sheetLink}
          onOpenLink={() => navigation.navigate('LinkDetail', { linkId: sheetLink.id })}
          onSeeFunnel={() =>
            openTab('Performance', { period, linkId: sheetLink.id, linkLabel: sheetLink.label })
          }
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ controls: { paddingHorizontal: GUTTER } });
