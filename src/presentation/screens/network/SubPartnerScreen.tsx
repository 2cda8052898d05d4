import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView, StackHeader } from '../../components/layout';
import {
  SubPartnerOverview,
  SubPartnerOverviewSkeleton,
} from '../../components/network/SubPartnerOverview';
import { PeriodPicker } from '../../components/periods';
import { QueryView } from '../../components/query';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRouteParams } from '../../navigation/types';

export const SubPartnerScreen: FC = () => {
  const { t } = useTranslation();
  const { subPartnerId, period: initialPeriod } = useRouteParams<'SubPartner'>();
  const [period, setPeriod] = useState(initialPeriod);
  const query = useCachedQuery('getSubPartner', { subPartnerId, ...period });
  return (
    <Screen
      header={
        <StackHeader title={t('network.detail.title')}>
          <PeriodPicker value={period} onChange={setPeriod} />
        </StackHeader>
      }
    >
      <ScreenScrollView queries={[query]}>
        <QueryView query={query} skeleton={<SubPartnerOverviewSkeleton />}>
          {subPartner => <SubPartnerOverview subPartner={subPartner} />}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
};
