import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { showToast, TextButton } from '../common';

export const ResendCodeButton: FC<{ requestCode(): Promise<unknown> }> = ({ requestCode }) => {
  const { t } = useTranslation();
  const resend = useAction(async () => {
    await requestCode();
    showToast(t('auth.code.resent'));
  });
  return (
    <TextButton label={t('auth.code.resend')} disabled={resend.isRunning} onPress={resend.run} />
  );
};
