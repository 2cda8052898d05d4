import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { ArticleCategory, AssistantSuggestions } from '../../../data/api';
import type { QueryState } from '../../hooks/useCachedQuery';
import { GUTTER } from '../../theme';
import { Chip } from '../common';
import { QueryView } from '../query';
import { Sheet, useSheet } from '../sheets';
import { RowsSkeleton } from '../skeletons';
import { QuestionList } from './QuestionList';
import { useAskQuestion } from './useAskQuestion';

const CATEGORIES: ArticleCategory[] = ['onboarding', 'commissions', 'campaigns'];

/** Each chip opens the ready-made questions of its topic. */
export const TopicChips: FC<{ suggestions: QueryState<AssistantSuggestions> }> = ({
  suggestions,
}) => {
  const { t } = useTranslation();
  const askQuestion = useAskQuestion();
  const sheet = useSheet();
  const [selectedCategory, setSelectedCategory] = useState<ArticleCategory>('onboarding');

  const openTopic = (category: ArticleCategory) => {
    setSelectedCategory(category);
    sheet.open();
  };

  const selectQuestion = (question: string) => {
    sheet.close();
    askQuestion(question);
  };

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            label={t(`assistant.categories.${category}`)}
            onPress={() => openTopic(category)}
          />
        ))}
      </ScrollView>
      <Sheet {...sheet.props} title={t(`assistant.categories.${selectedCategory}`)}>
        <QueryView query={suggestions} skeleton={<RowsSkeleton />}>
          {({ topics }) => (
            <QuestionList
              questions={topics.find(topic => topic.category === selectedCategory)?.questions ?? []}
              onSelect={selectQuestion}
            />
          )}
        </QueryView>
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { gap: 8, paddingHorizontal: GUTTER },
});
