import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { formatPlainText, parseReplyText } from '../../../domain/replyText';
import { useAppSelector } from '../../redux/hooks';

/** Has a screen reader speak each reply once it is complete, rather than delta by delta. */
export const useReplyAnnouncement = (): void => {
  const reply = useAppSelector(state =>
    state.assistant.exchanges.flatMap(exchange => exchange.reply ?? []).at(-1),
  );
  useEffect(() => {
    if (reply) {
      AccessibilityInfo.announceForAccessibility(formatPlainText(parseReplyText(reply.text)));
    }
  }, [reply]);
};
