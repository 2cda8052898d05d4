import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../redux/hooks';
import { CONTROL_HEIGHT, GAP } from '../../theme';
import { Icon, RowGroup, Text, Touchable } from '../common';

interface Props {
  questions: string[];
  onSelect(question: string): void;
}

export const QuestionList: FC<Props> = ({ questions, onSelect }) => {
  const isOffline = useIsOffline();
  return (
    <RowGroup>
      {questions.map(question => (
        <Touchable
          key={question}
          disabled={isOffline}
          onPress={() => onSelect(question)}
          style={styles.row}
        >
          <Text weight="medium" fill>
            {question}
          </Text>
          <Icon name="arrow-up-right" size={18} color="primary" />
        </Touchable>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 10,
  },
});
