import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { toApiError } from '../../../data/network/apiError';
import { useSubmit } from '../../hooks/useSubmit';

/**
 * `useSubmit` for a request that needs a fresh sign-in. When the server asks for one,
 * `reauthentication` holds the props of `ReauthenticationStep`, whose success submits again.
 */
export const useProtectedSubmit = <Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<unknown>,
) => {
  const [isSignInRequired, setIsSignInRequired] = useState(false);
  const submit = useSubmit(form, values =>
    send(values).catch(error => {
      if (toApiError(error).code !== 'reauthentication_required') {
        throw error;
      }
      setIsSignInRequired(true);
    }),
  );
  const onCancel = () => setIsSignInRequired(false);
  const onSuccess = () => {
    setIsSignInRequired(false);
    void submit();
  };
  return { submit, reauthentication: isSignInRequired ? { onSuccess, onCancel } : null };
};
