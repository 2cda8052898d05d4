import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OAuthIntent, Provider } from '../../../data/api';
import {
  consumeOauthAttempt,
  exchangeOauthCode,
  openProviderPage,
} from '../../../data/session/oauthThunks';
import { useAppLink } from '../../hooks/useAppLink';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppDispatch } from '../../redux/hooks';

export interface OAuthFlow {
  start(provider: Provider): Promise<void>;
  busyProvider: Provider | null;
  errorMessage: string | null;
}

const EXPLAINED_FAILURES = [
  'account_disabled',
  'email_in_use',
  'expired',
  'wrong_account',
] as const;

/** Runs a provider's flow in the system browser and handles the deep link that ends it. */
export const useOauth = (intent: OAuthIntent, onSuccess?: () => void): OAuthFlow => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  // Two states, because the browser also reports closing while the code is being exchanged.
  const [openProvider, setOpenProvider] = useState<Provider | null>(null);
  const [exchangingProvider, setExchangingProvider] = useState<Provider | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Only a sign-in resumes from the link that launches the app; the form behind a prompt is gone.
  const isLinkExpected = useRef(intent === 'sign_in');

  const start = async (provider: Provider) => {
    isLinkExpected.current = true;
    setErrorMessage(null);
    setOpenProvider(provider);
    try {
      await dispatch(openProviderPage(provider, intent, () => setOpenProvider(null)));
    } catch (error) {
      setOpenProvider(null);
      setErrorMessage(getErrorMessage(error));
    }
  };

  const finishAttempt = async ({ code, error }: Record<string, string>) => {
    const attempt = isLinkExpected.current ? await dispatch(consumeOauthAttempt(intent)) : null;
    if (!attempt) {
      return;
    }
    setOpenProvider(null);
    if (code) {
      setExchangingProvider(attempt.provider);
      await dispatch(exchangeOauthCode(attempt, code)).finally(() => setExchangingProvider(null));
      onSuccess?.();
    } else if (error !== 'cancelled') {
      const failure = EXPLAINED_FAILURES.find(name => name === error) ?? 'provider_error';
      const provider = t(`auth.providers.${attempt.provider}`);
      setErrorMessage(t(`auth.providerFailures.${failure}`, { provider }));
    }
  };

  useAppLink('oauth/callback', parameters =>
    finishAttempt(parameters).catch(error => setErrorMessage(getErrorMessage(error))),
  );

  return { start, busyProvider: exchangingProvider ?? openProvider, errorMessage };
};
