import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  questionAsked,
  questionRemoved,
  questionRetried,
} from '../../../data/assistant/assistantSlice';
import type { Exchange } from '../../../data/assistant/history';
import { parseReplyText } from '../../../domain/replyText';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppDispatch, useIsOffline } from '../../redux/hooks';
import { GAP } from '../../theme';
import { Button, Column, Icon, Row, Text, TextButton, type IconName } from '../common';
import { ReplyBubble } from './bubbles';
import { ReplyText } from './ReplyText';

const useStatusLine = (exchange: Exchange): { icon: IconName; message: string } => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { status, error, partialText } = exchange;
  if (status === 'queued') {
    const message = t(isOffline ? 'assistant.reply.queuedOffline' : 'assistant.reply.queued');
    return { icon: 'clock', message };
  }
  if (status === 'stopped') {
    return { icon: 'circle-stop', message: t('assistant.reply.stopped') };
  }
  if (error && (error.message || !partialText)) {
    return { icon: 'circle-alert', message: getErrorMessage(error) };
  }
  const message = t(partialText ? 'assistant.reply.interrupted' : 'assistant.reply.missing');
  return { icon: 'circle-alert', message };
};

/** A queued, stopped or failed reply: its text so far, the reason, and what can be done. */
export const UnfinishedReply: FC<{ exchange: Exchange }> = ({ exchange }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { icon, message } = useStatusLine(exchange);
  const { key, status, question, questionText, partialText } = exchange;
  const color = status === 'failed' ? 'danger' : 'textSecondary';
  const isRemovable = !question && !partialText && status !== 'stopped';

  const retryQuestion = () => {
    const request = { text: questionText };
    // The server cannot match a retry to a question that was stored without a key.
    const hasKey = question?.idempotencyKey !== null;
    dispatch(hasKey ? questionRetried({ key, request, partialText }) : questionAsked(request));
  };

  return (
    <Column gap={10}>
      {partialText !== '' && (
        <ReplyBubble>
          <ReplyText paragraphs={parseReplyText(partialText, { isPartial: true })} />
        </ReplyBubble>
      )}
      <Row gap={6} role={status === 'failed' ? 'alert' : undefined} style={styles.status}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="secondary" color={color} fill>
          {message}
        </Text>
        {status === 'queued' && isRemovable && (
          <TextButton label={t('common.cancel')} onPress={() => dispatch(questionRemoved(key))} />
        )}
      </Row>
      {status !== 'queued' && (
        <Row gap={16}>
          <Button
            variant="outline"
            size="small"
            icon="refresh-cw"
            label={t('common.retry')}
            disabled={isOffline}
            onPress={retryQuestion}
          />
          {isRemovable && (
            <TextButton
              color="textSecondary"
              label={t('assistant.reply.remove')}
              onPress={() => dispatch(questionRemoved(key))}
            />
          )}
        </Row>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({ status: { paddingLeft: 4, paddingRight: GAP } });
