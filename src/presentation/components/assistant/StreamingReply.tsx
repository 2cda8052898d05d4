import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { parseReplyText } from '../../../domain/replyText';
import { useAppSelector } from '../../redux/hooks';
import { ReplyBubble } from './bubbles';
import { ReplyText } from './ReplyText';
import { TypingIndicator } from './TypingIndicator';

/** The only subscriber to the streaming text. */
export const StreamingReply: FC = () => {
  const { t } = useTranslation();
  const stream = useAppSelector(state => state.assistant.stream);
  const paragraphs = parseReplyText(stream?.text ?? '', { isPartial: true });
  return paragraphs.length === 0 ? (
    <TypingIndicator label={stream?.statusText ?? t('assistant.reply.thinking')} />
  ) : (
    <ReplyBubble>
      <ReplyText paragraphs={paragraphs} />
    </ReplyBubble>
  );
};
