import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Kpis } from '../../../data/api';
import { formatDateRange } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatCount, getChangePercent } from '../../../domain/numbers';
import { useAccount } from '../../hooks/useAccount';
import { ListRow, RowGroup, Text } from '../common';
import { Sheet, type SheetProps } from '../sheets';
import { ChangeBadge } from './ChangeBadge';
import { compareAmounts, type KpiName } from './kpiFigures';

interface Props extends Omit<SheetProps, 'title'> {
  name: KpiName;
  kpis: Kpis;
}

interface KpiRow {
  value: string;
  previousValue?: string;
  changePercent: number | null;
}

const TITLE_KEYS = {
  activeClients: 'common.kpis.activeClients',
  firstTimeTraders: 'common.kpis.firstTimeTraders',
  deposits: 'performance.kpis.deposits',
  volume: 'performance.kpis.volume',
} as const;

const listRows = (name: KpiName, kpis: Kpis): KpiRow[] => {
  switch (name) {
    case 'activeClients':
      return [{ value: formatCount(kpis.activeClientCount), changePercent: null }];
    case 'firstTimeTraders': {
      const previousCount = kpis.previousPeriod.firstTimeTraderCount;
      return [
        {
          value: formatCount(kpis.firstTimeTraderCount),
          previousValue: formatCount(previousCount),
          changePercent: getChangePercent(kpis.firstTimeTraderCount, previousCount),
        },
      ];
    }
    default:
      return compareAmounts(kpis[name], kpis.previousPeriod[name]).map(comparison => ({
        value: formatMoney(comparison.current),
        previousValue: formatMoney(comparison.previous),
        changePercent: comparison.changePercent,
      }));
  }
};

/** Defines a KPI and gives its exact figures, which its tile may abbreviate. */
export const KpiSheet: FC<Props> = ({ name, kpis, ...sheet }) => {
  const { t } = useTranslation();
  const { currentDate } = useAccount().programme;
  const range = formatDateRange(kpis.previousPeriod.period, currentDate);
  return (
    <Sheet {...sheet} title={t(TITLE_KEYS[name])}>
      <Text color="textSecondary">{t(`performance.kpis.definitions.${name}`)}</Text>
      <RowGroup>
        {listRows(name, kpis).map(({ value, previousValue, changePercent }) => (
          <ListRow
            key={value}
            title={value}
            subtitle={
              previousValue && t('performance.kpis.previous', { value: previousValue, range })
            }
            trailing={changePercent !== null && <ChangeBadge changePercent={changePercent} />}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};
