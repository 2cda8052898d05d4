import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Exchange } from '../../../data/assistant/history';
import { addDays, formatShortDate } from '../../../domain/dates';
import { useAccount } from '../../hooks/useAccount';
import { useAppSelector } from '../../redux/hooks';
import { GAP, GUTTER } from '../../theme';
import { IconButton, Text } from '../common';
import { ExchangeRow } from './ExchangeRow';
import { HistoryError, HistorySpinner } from './historyStatus';
import { listThreadItems, type ThreadItem } from './threadItems';
import type { ChatHistory } from './useChatHistory';
import { useThreadScroll } from './useThreadScroll';

const CONTENT_POSITION = { startRenderingFromBottom: true };

const getItemKey = (item: ThreadItem) => item.key;
const getItemType = (item: ThreadItem) => item.type;

const DateLabel: FC<{ date: string }> = ({ date }) => {
  const { t } = useTranslation();
  const { currentDate } = useAccount().programme;
  const relativeLabels = {
    [currentDate]: t('assistant.thread.today'),
    [addDays(currentDate, -1)]: t('assistant.thread.yesterday'),
  };
  return (
    <Text
      variant="caption"
      weight="semiBold"
      color="textSecondary"
      align="center"
      style={styles.date}
    >
      {relativeLabels[date] ?? formatShortDate(date, currentDate)}
    </Text>
  );
};

interface Props {
  exchanges: Exchange[];
  history: ChatHistory;
}

/**
 * The question just asked is pinned: its row fills the viewport, so the question rests at the top
 * and the reply grows below it without moving the text being read.
 */
export const Thread: FC<Props> = ({ exchanges, history }) => {
  const { t } = useTranslation();
  const { currentDate } = useAccount().programme;
  const { hasOlderMessages, paging } = history;
  const items = useMemo(
    () => listThreadItems(exchanges, { currentDate, hasOlderMessages }),
    [exchanges, currentDate, hasOlderMessages],
  );
  const latestKey = exchanges.at(-1)?.key;
  const isLatestPinned = useAppSelector(state => state.assistant.lastAskedKey === latestKey);
  const scroll = useThreadScroll(items, isLatestPinned);
  const latestMinHeight = isLatestPinned ? scroll.viewportHeight : undefined;

  const renderItem = useCallback<ListRenderItem<ThreadItem>>(
    ({ item }) =>
      item.type === 'date' ? (
        <DateLabel date={item.date} />
      ) : (
        <ExchangeRow
          exchange={item.exchange}
          isLatest={item.key === latestKey}
          minHeight={item.key === latestKey ? latestMinHeight : undefined}
        />
      ),
    [latestKey, latestMinHeight],
  );

  return (
    <View testID="thread-viewport" onLayout={scroll.handleLayout} style={styles.container}>
      {scroll.viewportHeight > 0 && (
        <FlashList
          {...scroll.listProps}
          testID="thread"
          data={items}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          renderItem={renderItem}
          maintainVisibleContentPosition={CONTENT_POSITION}
          onStartReached={paging.loadNextPage}
          onStartReachedThreshold={1}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={<HistoryError history={history} />}
        />
      )}
      {paging.status === 'loading' && <HistorySpinner />}
      {!scroll.isAtEnd && (
        <View style={styles.scrollButton}>
          <IconButton
            icon="arrow-down"
            label={t('assistant.thread.scrollToLatest')}
            onPress={scroll.scrollToEnd}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  date: { paddingTop: 4, paddingBottom: GAP },
  scrollButton: { position: 'absolute', right: GUTTER, bottom: 8 },
});
