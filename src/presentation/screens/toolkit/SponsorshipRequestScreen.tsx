import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatCount } from '../../../domain/numbers';
import {
  Card,
  DetailRow,
  Figure,
  GradientCard,
  RowGroup,
  SectionHeader,
  Text,
} from '../../components/common';
import { Screen, ScreenScrollView, StackHeader } from '../../components/layout';
import { QueryView } from '../../components/query';
import { RequestProgress, RequestSkeleton } from '../../components/toolkit/RequestProgress';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRouteParams } from '../../navigation/types';

export const SponsorshipRequestScreen: FC = () => {
  const { t } = useTranslation();
  const { requestId } = useRouteParams<'SponsorshipRequest'>();
  const query = useCachedQuery('getSponsorshipRequest', { requestId });
  return (
    <Screen header={<StackHeader title={t('toolkit.sponsorship.detailTitle')} />}>
      <ScreenScrollView queries={[query]}>
        <QueryView query={query} skeleton={<RequestSkeleton />}>
          {request => (
            <>
              <GradientCard>
                <Text weight="semiBold" color="onGradient">
                  {request.eventName}
                </Text>
                <Figure text={formatMoney(request)} color="onGradient" />
                <Text variant="secondary" color="onGradientSecondary">
                  {formatDate(request.eventDate, 'dddd D MMMM YYYY')}
                </Text>
              </GradientCard>
              <RequestProgress request={request} finalStatus="paid" />
              <SectionHeader title={t('toolkit.requests.details')} />
              <RowGroup>
                <DetailRow label={t('toolkit.sponsorship.city')} value={request.city} />
                <DetailRow
                  label={t('toolkit.sponsorship.attendees')}
                  value={formatCount(request.attendees)}
                />
              </RowGroup>
              <Card>
                <Text selectable>{request.description}</Text>
              </Card>
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
};
