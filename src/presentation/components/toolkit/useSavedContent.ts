import { useRef, useState } from 'react';
import {
  useSaveContentMutation,
  useUnsaveContentMutation,
  type ContentItem,
} from '../../../data/api';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { showToast } from '../common';

interface SavedContent {
  isSaved(item: ContentItem): boolean;
  toggleSaved(item: ContentItem): Promise<void>;
}

/** Applies until the server's `savedAt` differs from the one seen at the tap. */
interface OptimisticState {
  isSaved: boolean;
  previousSavedAt: string | null;
}

/** Shows a tap on the bookmark at once, and reverts it if the request fails. */
export const useSavedContent = (): SavedContent => {
  const getErrorMessage = useErrorMessage();
  const [saveContent] = useSaveContentMutation();
  const [unsaveContent] = useUnsaveContentMutation();
  const [statesById, setStatesById] = useState<Record<string, OptimisticState>>({});
  const pendingIds = useRef(new Set<string>());

  const isSaved = ({ id, savedAt }: ContentItem) => {
    const state = statesById[id];
    return state?.previousSavedAt === savedAt ? state.isSaved : savedAt !== null;
  };

  const showSaved = ({ id, savedAt }: ContentItem, value: boolean) =>
    setStatesById(current => ({ ...current, [id]: { isSaved: value, previousSavedAt: savedAt } }));

  const toggleSaved = async (item: ContentItem) => {
    const contentId = item.id;
    if (pendingIds.current.has(contentId)) {
      return;
    }
    const wasSaved = isSaved(item);
    pendingIds.current.add(contentId);
    showSaved(item, !wasSaved);
    const { error } = await (wasSaved
      ? unsaveContent({ contentId })
      : saveContent({ newSavedContentRequest: { contentId } }));
    pendingIds.current.delete(contentId);
    if (error) {
      showSaved(item, wasSaved);
      showToast(getErrorMessage(error), 'error');
    }
  };

  return { isSaved, toggleSaved };
};
