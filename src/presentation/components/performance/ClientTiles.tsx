import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Kpis } from '../../../data/api';
import { formatCount, getChangePercent } from '../../../domain/numbers';
import { Row, StatTile } from '../common';
import type { KpiName } from './kpiFigures';

interface Props {
  kpis: Kpis;
  onPress(name: KpiName): void;
}

export const ClientTiles: FC<Props> = ({ kpis, onPress }) => {
  const { t } = useTranslation();
  return (
    <Row>
      <StatTile
        label={t('common.kpis.activeClients')}
        value={formatCount(kpis.activeClientCount)}
        onPress={() => onPress('activeClients')}
      />
      <StatTile
        label={t('common.kpis.firstTimeTraders')}
        value={formatCount(kpis.firstTimeTraderCount)}
        changePercent={getChangePercent(
          kpis.firstTimeTraderCount,
          kpis.previousPeriod.firstTimeTraderCount,
        )}
        onPress={() => onPress('firstTimeTraders')}
      />
    </Row>
  );
};
