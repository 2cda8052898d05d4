import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemId } from '../../../utils/getItemId';
import { EmptyState } from '../../components/common';
import { Screen, ScreenList, StackHeader } from '../../components/layout';
import { RowsSkeleton } from '../../components/skeletons';
import { WhiteLabelRow } from '../../components/toolkit/WhiteLabelRow';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export const WhiteLabelRequestsScreen: FC = () => {
  const { t } = useTranslation();
  const requests = usePagedQuery('listWhiteLabelRequests', {}, getItemId);
  return (
    <Screen header={<StackHeader title={t('toolkit.requests.yours')} />}>
      <ScreenList
        query={requests}
        items={requests.items}
        getItemKey={getItemId}
        renderItem={request => <WhiteLabelRow request={request} />}
        layout="rows"
        skeleton={<RowsSkeleton />}
        empty={
          <EmptyState
            icon="smartphone"
            title={t('toolkit.whiteLabel.noRequestsTitle')}
            message={t('toolkit.whiteLabel.noRequestsMessage')}
          />
        }
      />
    </Screen>
  );
};
