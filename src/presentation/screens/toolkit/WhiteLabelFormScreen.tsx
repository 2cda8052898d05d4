import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common';
import { Screen, ScreenScrollView, StackHeader } from '../../components/layout';
import { QueryView } from '../../components/query';
import { CardsSkeleton } from '../../components/skeletons';
import { WhiteLabelForm } from '../../components/toolkit/WhiteLabelForm';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRouteParams } from '../../navigation/types';

export const WhiteLabelFormScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { templateId } = useRouteParams<'WhiteLabelForm'>();
  const catalogue = useCachedQuery('getAppCatalogue', undefined);
  const template = catalogue.data?.results.find(({ id }) => id === templateId);

  if (catalogue.data && template) {
    return (
      <WhiteLabelForm template={template} maxMarkupPct={Number(catalogue.data.maxMarkupPct)} />
    );
  }
  return (
    <Screen header={<StackHeader title={t('toolkit.whiteLabel.formTitle')} />}>
      <ScreenScrollView queries={[catalogue]}>
        <QueryView query={catalogue} skeleton={<CardsSkeleton count={3} />}>
          {() => (
            <EmptyState
              icon="smartphone"
              title={t('toolkit.whiteLabel.withdrawnTitle')}
              message={t('toolkit.whiteLabel.withdrawnMessage')}
              action={{
                label: t('toolkit.whiteLabel.backToCatalogue'),
                onPress: navigation.goBack,
              }}
            />
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
};
