import type { GroupBy } from '../../../data/api';
import { i18n } from '../../i18n';
import { createBreakdownView } from './breakdownView';

/** Builds the view of one day, whose `amounts` are in the server's order: largest first. */
const createView = (
  groupBy: GroupBy,
  amounts: Record<string, number>,
  segmentKeys: (string | null)[] = Object.keys(amounts),
) => {
  const groups = Object.entries(amounts).map(([groupKey, amount]) => ({
    groupKey,
    name: groupKey,
    amount: amount.toFixed(2),
  }));
  const total = Object.values(amounts)
    .reduce((sum, amount) => sum + amount, 0)
    .toFixed(2);
  return createBreakdownView(
    i18n.t,
    { groupBy, granularity: 'day' },
    {
      currency: 'USD',
      total,
      previousTotal: '0.00',
      groups,
      segmentKeys,
      series: [{ date: '2026-11-01', total, segments: groups }],
    },
  );
};

describe('createBreakdownView', () => {
  it('gives a commission type the same colour whatever its rank', () => {
    const findCpaColor = (amounts: Record<string, number>) =>
      createView('type', amounts).rows.find(row => row.key === 'cpa')?.color;
    expect(findCpaColor({ cpa: 90 })).toBe('series3');
    expect(findCpaColor({ revshare: 90, cpa: 10 })).toBe('series3');
  });

  it('stacks commission types in a fixed order', () => {
    const [bar] = createView('type', { cpa: 90, revshare: 10 }).bars;
    expect(bar?.segments.map(segment => segment.name)).toEqual(['Revenue share', 'CPA']);
  });

  it('gives the groups without a series the colour of “Others”', () => {
    const amounts = { a: 5, b: 4, c: 3, d: 2, e: 1 };
    const { series, rows } = createView('platform', amounts, ['a', 'b', 'c', null]);
    const others = series.find(({ name }) => name === 'Others');
    expect(rows.filter(row => row.color === others?.color).map(row => row.key)).toEqual(['d', 'e']);
  });

  it('gives each row its share of the total', () => {
    const { rows } = createView('type', { revshare: 75, cpa: 25 });
    expect(rows.map(row => row.shareText)).toEqual(['75%', '25%']);
  });

  it('omits the shares when a row is negative', () => {
    const { rows } = createView('type', { revshare: 100, cpa: -30 });
    expect(rows.map(row => row.shareText)).toEqual([undefined, undefined]);
  });
});
