import { nanoid } from 'nanoid';
import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { toApiError } from '../../data/network/apiError';
import { useErrorMessage } from './useErrorMessage';

/**
 * Returns a form's submit handler. It ignores a second tap, puts the server's error under the
 * field that it names or else in `errors.root`, and passes an idempotency key that stays the same
 * while the values do.
 */
export const useSubmit = <Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values, idempotencyKey: string) => Promise<unknown>,
): (() => Promise<void>) => {
  const getErrorMessage = useErrorMessage();
  const isLocked = useRef(false);
  const attempt = useRef({ valuesJson: '', idempotencyKey: '' });

  const sendValues = async (values: Values) => {
    const valuesJson = JSON.stringify(values);
    if (attempt.current.valuesJson !== valuesJson) {
      attempt.current = { valuesJson, idempotencyKey: nanoid() };
    }
    try {
      await send(values, attempt.current.idempotencyKey);
    } catch (error) {
      const { field, code } = toApiError(error);
      const name = field !== null && field in values ? (field as Path<Values>) : 'root';
      form.setError(name, { type: code, message: getErrorMessage(error) }, { shouldFocus: true });
    }
  };

  return async () => {
    if (!isLocked.current) {
      isLocked.current = true;
      await form
        .handleSubmit(sendValues)()
        .finally(() => (isLocked.current = false));
    }
  };
};
