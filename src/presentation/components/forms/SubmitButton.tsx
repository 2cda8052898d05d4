import type { ComponentProps } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../redux/hooks';
import { Button, ErrorNotice, OfflineNotice } from '../common';

type Props<Values extends FieldValues> = ComponentProps<typeof Button> & {
  control: Control<Values>;
  /** For forms before sign-in, where a retry is the only way to learn that the server is back. */
  isEnabledOffline?: boolean;
  /** For a button that can scroll out of view, whose screen shows `errors.root` itself. */
  hidesError?: boolean;
};

/** A form's main button, below the error that belongs to no field or the offline notice. */
export const SubmitButton = <Values extends FieldValues>({
  control,
  isEnabledOffline,
  hidesError,
  ...button
}: Props<Values>) => {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control });
  const isBlocked = useIsOffline() && !isEnabledOffline;
  const errorMessage = hidesError ? undefined : errors.root?.message;
  return (
    <>
      {isBlocked && <OfflineNotice message={t('common.offline.form')} />}
      {!isBlocked && errorMessage !== undefined && <ErrorNotice message={errorMessage} />}
      <Button {...button} isLoading={isSubmitting} disabled={isBlocked || button.disabled} />
    </>
  );
};
