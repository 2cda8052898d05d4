import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sponsorship } from '../../../data/api';
import { formatShortDate } from '../../../domain/dates';
import { formatShortMoney } from '../../../domain/money';
import { getItemId } from '../../../utils/getItemId';
import { useAccount } from '../../hooks/useAccount';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { radius } from '../../theme';
import { EmptyState, IconTile, SectionHeader } from '../common';
import { ScreenList } from '../layout';
import { QueryView } from '../query';
import { RowsSkeleton, SkeletonBlock } from '../skeletons';
import { STATUS_TONES } from './RequestProgress';
import { RequestRow } from './RequestRow';
import { SponsorshipAllowance } from './SponsorshipAllowance';

const SponsorshipRow: FC<{ request: Sponsorship }> = ({ request }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentDate } = useAccount().programme;
  return (
    <RequestRow
      leading={<IconTile icon="calendar-days" tone={STATUS_TONES[request.status]} />}
      title={request.eventName}
      subtitle={t('toolkit.sponsorship.rowSubtitle', {
        amount: formatShortMoney(request),
        date: formatShortDate(request.eventDate, currentDate),
      })}
      status={request.status}
      onPress={() => navigation.navigate('SponsorshipRequest', { requestId: request.id })}
    />
  );
};

export const SponsorshipOverview: FC = () => {
  const { t } = useTranslation();
  const limits = useCachedQuery('getSponsorshipLimits', undefined);
  const requests = usePagedQuery('listSponsorshipRequests', {}, getItemId);

  const header = (
    <>
      <QueryView
        query={limits}
        skeleton={<SkeletonBlock height={144} borderRadius={radius.gradientCard} />}
        hidesError={!requests.data}
      >
        {data => <SponsorshipAllowance limits={data} />}
      </QueryView>
      {requests.items.length > 0 && <SectionHeader title={t('toolkit.requests.yours')} />}
    </>
  );
  const empty = limits.data?.isLocked === false && (
    <EmptyState
      icon="calendar-heart"
      title={t('toolkit.sponsorship.emptyTitle')}
      message={t('toolkit.sponsorship.emptyMessage', { minNoticeDays: limits.data.minNoticeDays })}
    />
  );

  return (
    <ScreenList
      query={requests}
      queries={[limits]}
      items={requests.items}
      getItemKey={getItemId}
      renderItem={request => <SponsorshipRow request={request} />}
      layout="rows"
      header={header}
      skeleton={<RowsSkeleton count={3} />}
      empty={empty}
      offlineHint={t('toolkit.requests.offlineHint')}
    />
  );
};
