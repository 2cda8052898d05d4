import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView, StackHeader } from '../../components/layout';
import { QueryView } from '../../components/query';
import { CardsSkeleton } from '../../components/skeletons';
import { SponsorshipForm } from '../../components/toolkit/SponsorshipForm';
import { SponsorshipLockedCard } from '../../components/toolkit/SponsorshipLockedCard';
import { useCachedQuery } from '../../hooks/useCachedQuery';

export const SponsorshipFormScreen: FC = () => {
  const { t } = useTranslation();
  const limits = useCachedQuery('getSponsorshipLimits', undefined);

  if (limits.data && !limits.data.isLocked) {
    return <SponsorshipForm limits={limits.data} />;
  }
  return (
    <Screen header={<StackHeader title={t('toolkit.sponsorship.request')} />}>
      <ScreenScrollView queries={[limits]}>
        <QueryView query={limits} skeleton={<CardsSkeleton />}>
          {data => <SponsorshipLockedCard limits={data} />}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
};
