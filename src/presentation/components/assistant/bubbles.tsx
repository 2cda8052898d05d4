import type { FC, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyleHook, GAP } from '../../theme';
import { Text } from '../common';

const CORNER_RADIUS = 20;
const TAIL_RADIUS = 6;

export const QuestionBubble: FC<{ text: string }> = ({ text }) => {
  const styles = useStyles();
  return (
    <View testID="question" style={[styles.bubble, styles.question]}>
      <Text selectable color="onPrimary">
        {text}
      </Text>
    </View>
  );
};

/** `isCompact` fits the bubble to its content; otherwise its width is fixed while text streams. */
export const ReplyBubble: FC<PropsWithChildren<{ isCompact?: boolean }>> = ({
  isCompact,
  children,
}) => {
  const styles = useStyles();
  return (
    <View
      testID={isCompact ? undefined : 'reply'}
      style={[styles.bubble, styles.reply, isCompact && styles.compact]}
    >
      {children}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  bubble: { paddingHorizontal: 14, borderRadius: CORNER_RADIUS },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    paddingVertical: 10,
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  reply: {
    gap: GAP,
    marginRight: GAP,
    paddingVertical: GAP,
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
  compact: { alignSelf: 'flex-start' },
}));
