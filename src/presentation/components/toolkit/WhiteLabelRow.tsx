import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { WhiteLabel } from '../../../data/api';
import { AppIcon } from './AppIcon';
import { RequestRow } from './RequestRow';

export const WhiteLabelRow: FC<{ request: WhiteLabel }> = ({ request }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appName, appTemplate, logoUrl, markupPct } = request;
  return (
    <RequestRow
      leading={
        <AppIcon name={appName} logoUri={logoUrl} accentColor={appTemplate.accentColor} size={40} />
      }
      title={appName}
      subtitle={t('toolkit.whiteLabel.rowSubtitle', { markup: Number(markupPct) })}
      status={request.status}
      onPress={() => navigation.navigate('WhiteLabelRequest', { requestId: request.id })}
    />
  );
};
