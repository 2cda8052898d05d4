import { FlashList } from '@shopify/flash-list';
import type { FC, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { QueryState } from '../../hooks/useCachedQuery';
import type { Paging } from '../../hooks/usePagedQuery';
import { GAP, useTheme } from '../../theme';
import { Column, Notice, RowGroupItem } from '../common';
import { placeholderStyle, QueryView, ScreenQueriesContext, StaleDataNotice } from '../query';
import type { ScreenQueryProps } from './ScreenScrollView';
import { useScreenScroll } from './useScreenScroll';

interface Props<Item> extends ScreenQueryProps {
  /** The source of `items`; `queries` are the screen's other queries. */
  query: QueryState & { paging?: Paging };
  items: readonly Item[];
  getItemKey(item: Item): string;
  /** Rows are recycled, so keep per-item state outside them. */
  renderItem(item: Item): ReactElement;
  /** `cards` spaces the items; `rows` joins them into one card. */
  layout: 'cards' | 'rows';
  skeleton: ReactNode;
  empty: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A changed sort or filter shows its first rows instead of following the old ones. */
const CONTENT_POSITION = { disabled: true };

const PagingStatus: FC<{ paging: Paging }> = ({ paging }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (paging.status === 'failed') {
    const action = { label: t('common.retry'), onPress: paging.loadNextPage };
    return (
      <Notice
        tone="warning"
        icon="cloud-alert"
        message={t('common.errors.nextPage')}
        action={action}
      />
    );
  }
  return (
    paging.status === 'loading' && (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    )
  );
};

/** A virtualised screen body with the states of `QueryView` and `ScreenScrollView`. */
export const ScreenList = <Item,>({ query, items, layout, ...props }: Props<Item>) => {
  const queries = [query, ...(props.queries ?? [])];
  const scrollProps = useScreenScroll(queries);
  return (
    <ScreenQueriesContext value={queries}>
      <FlashList
        {...scrollProps}
        data={items}
        keyExtractor={props.getItemKey}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onEndReached={query.paging?.loadNextPage}
        renderItem={({ item, index }) => (
          <View
            style={[
              layout === 'cards' && index > 0 && styles.card,
              query.isPlaceholder && placeholderStyle,
            ]}
          >
            {layout === 'rows' ? (
              <RowGroupItem index={index} count={items.length}>
                {props.renderItem(item)}
              </RowGroupItem>
            ) : (
              props.renderItem(item)
            )}
          </View>
        )}
        ListHeaderComponent={
          <Column>
            <StaleDataNotice queries={queries} offlineHint={props.offlineHint} />
            {props.header}
            <View />
          </Column>
        }
        ListEmptyComponent={
          <QueryView query={query} skeleton={props.skeleton}>
            {() => props.empty}
          </QueryView>
        }
        ListFooterComponent={
          <Column style={styles.footer}>
            {query.paging && <PagingStatus paging={query.paging} />}
            {props.footer}
          </Column>
        }
      />
    </ScreenQueriesContext>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: 10 },
  footer: { paddingTop: GAP },
});
