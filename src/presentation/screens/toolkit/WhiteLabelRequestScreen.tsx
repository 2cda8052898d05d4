import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, RowGroup, SectionHeader } from '../../components/common';
import { Screen, ScreenScrollView, StackHeader } from '../../components/layout';
import { QueryView } from '../../components/query';
import { AppPreview } from '../../components/toolkit/AppPreview';
import { RequestProgress, RequestSkeleton } from '../../components/toolkit/RequestProgress';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRouteParams } from '../../navigation/types';

export const WhiteLabelRequestScreen: FC = () => {
  const { t } = useTranslation();
  const { requestId } = useRouteParams<'WhiteLabelRequest'>();
  const query = useCachedQuery('getWhiteLabelRequest', { requestId });
  return (
    <Screen header={<StackHeader title={t('toolkit.whiteLabel.detailTitle')} />}>
      <ScreenScrollView queries={[query]}>
        <QueryView query={query} skeleton={<RequestSkeleton />}>
          {request => (
            <>
              <AppPreview
                template={request.appTemplate}
                name={request.appName}
                logoUri={request.logoUrl}
              />
              <RequestProgress request={request} finalStatus="live" />
              <SectionHeader title={t('toolkit.requests.details')} />
              <RowGroup>
                <DetailRow label={t('toolkit.whiteLabel.name')} value={request.appName} />
                <DetailRow
                  label={t('toolkit.whiteLabel.template')}
                  value={request.appTemplate.name}
                />
                <DetailRow label={t('toolkit.whiteLabel.markup')} value={`${request.markupPct}%`} />
              </RowGroup>
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
};
