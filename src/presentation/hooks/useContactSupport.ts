import { useTranslation } from 'react-i18next';
import { useAccount } from './useAccount';
import { useCopy } from './useCopy';
import { useServices } from './useServices';

/** Returns null when the operator has set no address. Without a mail app, it copies the address. */
export const useContactSupport = (): { email: string; open(): Promise<void> } | null => {
  const { t } = useTranslation();
  const { share } = useServices();
  const copy = useCopy();
  const email = useAccount().programme.supportEmail;
  if (email === null) {
    return null;
  }
  const open = () =>
    share.openUrl(`mailto:${email}`).catch(() => copy(email, t('common.supportEmailCopied')));
  return { email, open };
};
