import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../data/network/apiError';

/** Returns a function that gives any caught error its text for the partner. */
export const useErrorMessage = (): ((error: unknown) => string) => {
  const { t } = useTranslation();
  return useCallback(
    error => {
      const { status, message } = toApiError(error);
      return (
        message ?? t(status === null ? 'common.errors.unreachable' : 'common.errors.unexpected')
      );
    },
    [t],
  );
};
