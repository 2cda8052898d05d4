import { Keyboard } from 'react-native';
import { questionAsked } from '../../../data/assistant/assistantSlice';
import { useAppDispatch } from '../../redux/hooks';

/** Returns a function that sends a ready-made question and leaves the draft as it is. */
export const useAskQuestion = (): ((text: string) => void) => {
  const dispatch = useAppDispatch();
  return text => {
    Keyboard.dismiss();
    dispatch(questionAsked({ text }));
  };
};
