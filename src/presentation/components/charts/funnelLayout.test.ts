import { getFunnelBarWidths, MIN_FUNNEL_BAR_WIDTH } from './funnelLayout';

describe('getFunnelBarWidths', () => {
  it('is proportional to the counts', () => {
    expect(getFunnelBarWidths([100, 40, 10], 300)).toEqual([300, 120, 30]);
  });

  it('keeps a stage that exceeds the first inside the chart', () => {
    expect(getFunnelBarWidths([2, 5], 300)).toEqual([120, 300]);
  });

  it('keeps one client among a million visible', () => {
    expect(getFunnelBarWidths([1_000_000, 1], 300)).toEqual([300, MIN_FUNNEL_BAR_WIDTH]);
  });

  it('draws nothing for empty stages', () => {
    expect(getFunnelBarWidths([0, 0], 300)).toEqual([0, 0]);
  });
});
