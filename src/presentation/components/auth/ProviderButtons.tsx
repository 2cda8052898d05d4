import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Provider } from '../../../data/api';
import { Button } from '../common';
import { ProviderMark } from './ProviderMark';
import type { OAuthFlow } from './useOauth';

export const ProviderButtons: FC<{ providers: Provider[]; flow: OAuthFlow }> = ({
  providers,
  flow,
}) => {
  const { t } = useTranslation();
  return providers.map(provider => (
    <Button
      key={provider}
      variant="outline"
      leading={<ProviderMark provider={provider} />}
      label={t('auth.continueWith', { provider: t(`auth.providers.${provider}`) })}
      isLoading={flow.busyProvider === provider}
      disabled={flow.busyProvider !== null && flow.busyProvider !== provider}
      onPress={() => flow.start(provider)}
    />
  ));
};
