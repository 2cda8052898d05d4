import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Kpis } from '../../../data/api';
import { formatDateRange } from '../../../domain/dates';
import { useAccount } from '../../hooks/useAccount';
import { Row, StatTile, Text } from '../common';
import { useSheet } from '../sheets';
import { ClientTiles } from './ClientTiles';
import { compareAmounts, formatNarrowMoney, type KpiName } from './kpiFigures';
import { KpiSheet } from './KpiSheet';

export const KpiTiles: FC<{ kpis: Kpis }> = ({ kpis }) => {
  const { t } = useTranslation();
  const { currentDate } = useAccount().programme;
  const sheet = useSheet();
  const [sheetKpi, setSheetKpi] = useState<KpiName>('deposits');
  const openSheet = (name: KpiName) => {
    setSheetKpi(name);
    sheet.open();
  };

  return (
    <>
      <ClientTiles kpis={kpis} onPress={openSheet} />
      <Row>
        {(['deposits', 'volume'] as const).map(name => {
          const [main] = compareAmounts(kpis[name], kpis.previousPeriod[name]);
          const amounts = kpis[name].slice(1).map(formatNarrowMoney).join(', ');
          return (
            <StatTile
              key={name}
              label={t(`performance.kpis.${name}`)}
              value={formatNarrowMoney(main.current)}
              changePercent={main.changePercent}
              note={amounts && t('common.otherCurrencies', { amounts })}
              onPress={() => openSheet(name)}
            />
          );
        })}
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        {t('performance.kpis.comparison', {
          range: formatDateRange(kpis.previousPeriod.period, currentDate),
        })}
      </Text>
      <KpiSheet {...sheet.props} name={sheetKpi} kpis={kpis} />
    </>
  );
};
