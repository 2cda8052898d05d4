import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatMessage, ReplySource } from '../../../data/api';
import { formatPlainText, parseReplyText } from '../../../domain/replyText';
import { useCopy } from '../../hooks/useCopy';
import { createStyleHook, TOUCH_TARGET } from '../../theme';
import { Icon, Row, Text, Touchable } from '../common';
import { ActionButton } from './ActionButton';
import { ReplyBubble } from './bubbles';
import { DataCard } from './cards/DataCard';
import { ReplyText } from './ReplyText';

const SourceRow: FC<{ source: ReplySource }> = ({ source: { slug, title } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('assistant.reply.source', { title })}
      onPress={() => navigation.navigate('Article', { slug })}
      style={styles.source}
    >
      <Icon name="book-open" size={16} color="primary" />
      <Text variant="secondary" weight="semiBold" fill>
        {title}
      </Text>
      <Icon name="chevron-right" size={16} color="textSecondary" />
    </Touchable>
  );
};

const CopyButton: FC<{ text: string }> = ({ text }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const copy = useCopy();
  return (
    <Touchable
      aria-label={t('assistant.reply.copy')}
      onPress={() => copy(text, t('assistant.reply.copied'))}
      style={styles.copy}
    >
      <Icon name="copy" size={15} color="textSecondary" />
      <Text variant="secondary" color="textSecondary">
        {t('common.copy')}
      </Text>
    </Touchable>
  );
};

/** The cards follow the first paragraph, which states what they show. */
export const CompleteReply: FC<{ reply: ChatMessage }> = ({ reply }) => {
  const styles = useStyles();
  const paragraphs = parseReplyText(reply.text);
  const cardIndex = reply.cards.length > 0 ? 1 : paragraphs.length;
  return (
    <View>
      <ReplyBubble>
        <ReplyText paragraphs={paragraphs.slice(0, cardIndex)} />
        {reply.cards.map((card, index) => (
          <DataCard key={index} card={card} />
        ))}
        <ReplyText paragraphs={paragraphs.slice(cardIndex)} />
        {reply.actions.length > 0 && (
          <Row gap={8} wrap>
            {reply.actions.map((action, index) => (
              <ActionButton key={index} action={action} size="small" />
            ))}
          </Row>
        )}
        {reply.sources.length > 0 && (
          <View style={styles.sources}>
            {reply.sources.map(source => (
              <SourceRow key={source.slug} source={source} />
            ))}
          </View>
        )}
      </ReplyBubble>
      <CopyButton text={formatPlainText(paragraphs)} />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  sources: { marginBottom: -10 },
  source: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  copy: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: TOUCH_TARGET,
    marginBottom: -8,
    paddingHorizontal: 14,
  },
}));
