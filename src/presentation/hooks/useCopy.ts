import { showToast } from '../components/common';
import { useAction } from './useAction';
import { useServices } from './useServices';

/** Returns a function that copies `text` and confirms with a toast. */
export const useCopy = (): ((text: string, confirmation: string) => Promise<void>) => {
  const { clipboard } = useServices();
  return useAction(async (text: string, confirmation: string) => {
    await clipboard.setText(text);
    showToast(confirmation);
  }).run;
};
