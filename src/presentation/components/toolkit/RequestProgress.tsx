import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '../../../domain/dates';
import {
  listRequestSteps,
  type RequestStatus,
  type StatusChange,
} from '../../../domain/requestTimeline';
import { radius, type Tone } from '../../theme';
import { Badge, Card, Column, IconTile, Row, SectionHeader, Text, Timeline } from '../common';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { RowsSkeleton, SkeletonBlock } from '../skeletons';

const OPEN_STATUSES: RequestStatus[] = ['submitted', 'in_review'];

export const STATUS_TONES: Record<RequestStatus, Tone> = {
  submitted: 'primary',
  in_review: 'warning',
  approved: 'success',
  rejected: 'danger',
  live: 'success',
  paid: 'success',
};

interface Props {
  request: { status: RequestStatus; statusHistory: StatusChange[]; note: string | null };
  finalStatus: 'live' | 'paid';
}

export const RequestBadge: FC<{ status: RequestStatus }> = ({ status }) => {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`toolkit.requests.statuses.${status}`)} />;
};

/** The request's status, the operator's note and the timeline. */
export const RequestProgress: FC<Props> = ({ request, finalStatus }) => {
  const { t } = useTranslation();
  const steps = listRequestSteps(request.statusHistory, finalStatus).map(
    ({ status, state, at }) => ({
      state,
      title:
        status === 'approved' && state === 'upcoming'
          ? t('toolkit.requests.decision')
          : t(`toolkit.requests.statuses.${status}`),
      detail: at && formatDateTime(at),
    }),
  );
  return (
    <>
      {request.note ? (
        <Card>
          <Row align="flex-start">
            <IconTile icon="message-square-text" tone={STATUS_TONES[request.status]} />
            <Column gap={2} fill>
              <Text variant="secondary" weight="semiBold" color="textSecondary">
                {t('toolkit.requests.note')}
              </Text>
              <Text selectable>{request.note}</Text>
            </Column>
          </Row>
        </Card>
      ) : null}
      <Row gap={0} justify="space-between" testID="request-status">
        <Column fill>
          <SectionHeader title={t('toolkit.requests.progress')} />
        </Column>
        <RequestBadge status={request.status} />
      </Row>
      <Timeline steps={steps} />
      {OPEN_STATUSES.includes(request.status) && <NotificationPrompt topic="requests" />}
    </>
  );
};

export const RequestSkeleton: FC = () => (
  <>
    <SkeletonBlock height={130} borderRadius={radius.gradientCard} />
    <RowsSkeleton />
  </>
);
