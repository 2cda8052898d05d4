import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AssistantSuggestions } from '../../../data/api';
import type { QueryState } from '../../hooks/useCachedQuery';
import { brandColors } from '../../theme';
import { Column, Gradient, Icon, Row, Text } from '../common';
import { QueryView } from '../query';
import { RowsSkeleton } from '../skeletons';
import { QuestionList } from './QuestionList';
import { useAskQuestion } from './useAskQuestion';

export const Welcome: FC<{ suggestions: QueryState<AssistantSuggestions> }> = ({ suggestions }) => {
  const { t } = useTranslation();
  const askQuestion = useAskQuestion();
  return (
    <Column gap={18}>
      <Column gap={6}>
        <View style={styles.emblem}>
          <Gradient colors={brandColors.gradient} />
          <View>
            <Icon name="sparkles" size={26} color="onGradient" />
          </View>
        </View>
        <Text role="heading" variant="title">
          {t('assistant.welcome.title')}
        </Text>
        <Text color="textSecondary">{t('assistant.welcome.message')}</Text>
      </Column>
      <QueryView query={suggestions} skeleton={<RowsSkeleton count={3} />} hidesError>
        {data => <QuestionList questions={data.suggestions} onSelect={askQuestion} />}
      </QueryView>
      <Row gap={8} align="flex-start">
        <Icon name="info" size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" fill>
          {t('assistant.welcome.storage')}
        </Text>
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    marginBottom: 8,
    borderRadius: 17,
    overflow: 'hidden',
  },
});
