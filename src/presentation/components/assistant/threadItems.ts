import type { Exchange } from '../../../data/assistant/history';

export type ThreadItem =
  | { type: 'date'; key: string; date: string }
  | { type: 'exchange'; key: string; exchange: Exchange };

interface Options {
  currentDate: string;
  hasOlderMessages: boolean;
}

/**
 * Puts a date before each day's first exchange. The oldest loaded day has none while older
 * messages remain, since its label would move when they load.
 */
export const listThreadItems = (
  exchanges: Exchange[],
  { currentDate, hasOlderMessages }: Options,
): ThreadItem[] => {
  const items: ThreadItem[] = [];
  let latestDate = '';
  for (const exchange of exchanges) {
    const date = exchange.question?.createdAt.slice(0, 'YYYY-MM-DD'.length) ?? currentDate;
    if (date > latestDate) {
      if (items.length > 0 || !hasOlderMessages) {
        items.push({ type: 'date', key: date, date });
      }
      latestDate = date;
    }
    items.push({ type: 'exchange', key: exchange.key, exchange });
  }
  return items;
};
