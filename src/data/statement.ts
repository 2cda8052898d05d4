import type { DateRange } from '../domain/dates';
import type { LocalFile } from '../services/files';
import type { DataThunk } from './dependencies';

const BYTE_ORDER_MARK = '\ufeff';

/** Writes the period's CSV to a cache file. It bypasses the store: a statement can be megabytes. */
export const downloadStatement =
  ({ from, to }: DateRange): DataThunk<Promise<LocalFile>> =>
  async (_dispatch, _getState, { httpClient, services }) => {
    const csv = await httpClient.request<string>({ url: '/statement', params: { from, to } });
    return services.files.writeCacheFile({
      name: `tributary-statement-${from}-to-${to}.csv`,
      mimeType: 'text/csv',
      // Text decoders drop the server's mark, and Excel needs it to read the file as UTF-8.
      content: csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
      encoding: 'utf8',
    });
  };
