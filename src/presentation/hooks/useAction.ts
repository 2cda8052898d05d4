import { useRef, useState } from 'react';
import { showToast } from '../components/common';
import { useErrorMessage } from './useErrorMessage';

interface Action<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  isRunning: boolean;
}

/** Wraps a button's async handler: one run at a time, and a toast if it fails. */
export const useAction = <Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Action<Args> => {
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);

  const run = async (...args: Args) => {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  };

  return { run, isRunning };
};
