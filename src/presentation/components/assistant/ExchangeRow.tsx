import { memo, type FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exchange } from '../../../data/assistant/history';
import { useIsOffline } from '../../redux/hooks';
import { GAP, GUTTER, TOUCH_TARGET } from '../../theme';
import { Column, Icon, Text, Touchable } from '../common';
import { QuestionBubble } from './bubbles';
import { CompleteReply } from './CompleteReply';
import { StreamingReply } from './StreamingReply';
import { UnfinishedReply } from './UnfinishedReply';
import { useAskQuestion } from './useAskQuestion';

interface Props {
  exchange: Exchange;
  isLatest: boolean;
  minHeight?: number;
}

const FollowUps: FC<{ questions: string[] }> = ({ questions }) => {
  const askQuestion = useAskQuestion();
  const isOffline = useIsOffline();
  return (
    !isOffline && (
      <View style={styles.followUps}>
        {questions.map(question => (
          <Touchable key={question} onPress={() => askQuestion(question)} style={styles.followUp}>
            <Icon name="corner-down-right" size={16} color="primary" />
            <Text weight="medium" color="primary" fill>
              {question}
            </Text>
          </Touchable>
        ))}
      </View>
    )
  );
};

const Reply: FC<{ exchange: Exchange }> = ({ exchange }) => {
  if (exchange.status === 'streaming') {
    return <StreamingReply />;
  }
  return exchange.reply ? (
    <CompleteReply reply={exchange.reply} />
  ) : (
    <UnfinishedReply exchange={exchange} />
  );
};

export const ExchangeRow = memo(({ exchange, isLatest, minHeight }: Props) => (
  <Column testID="exchange" style={[styles.row, { minHeight }]}>
    <QuestionBubble text={exchange.questionText} />
    <Reply exchange={exchange} />
    {isLatest && exchange.reply && <FollowUps questions={exchange.reply.suggestions} />}
  </Column>
));

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GAP },
  followUps: { marginTop: -8 },
  followUp: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
});
