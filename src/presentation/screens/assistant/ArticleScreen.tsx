import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HelpArticle } from '../../../data/api';
import { parseReplyText } from '../../../domain/replyText';
import { ActionButton } from '../../components/assistant/ActionButton';
import { ReplyText } from '../../components/assistant/ReplyText';
import { Badge, Card, Column, EmptyState, Text } from '../../components/common';
import { RiskFooter } from '../../components/compliance/RiskFooter';
import { Screen, ScreenScrollView, StackHeader } from '../../components/layout';
import { QueryView } from '../../components/query';
import { SkeletonBlock } from '../../components/skeletons';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRouteParams } from '../../navigation/types';
import { radius } from '../../theme';

const ArticleSkeleton: FC = () => (
  <>
    <SkeletonBlock width={96} height={22} borderRadius={radius.pill} />
    <SkeletonBlock width="75%" height={28} />
    <SkeletonBlock height={320} borderRadius={radius.card} />
  </>
);

const ArticleContent: FC<{ article: HelpArticle }> = ({ article }) => {
  const { t } = useTranslation();
  return (
    <>
      <Column gap={8} align="flex-start" style={styles.intro}>
        <Badge icon="book-open" label={t(`assistant.categories.${article.category}`)} />
        <Text role="heading" variant="title">
          {article.title}
        </Text>
      </Column>
      <Card>
        <ReplyText isArticle paragraphs={parseReplyText(article.body)} />
      </Card>
      {article.actions.map(action => (
        <ActionButton key={action.screen} action={action} size="large" />
      ))}
      <RiskFooter />
    </>
  );
};

export const ArticleScreen: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { slug } = useRouteParams<'Article'>();
  const query = useCachedQuery('getHelpArticle', { slug });
  return (
    <Screen header={<StackHeader title={t('assistant.article.title')} />}>
      <ScreenScrollView queries={[query]}>
        {query.error?.status === 404 ? (
          <EmptyState
            icon="book-x"
            tone="neutral"
            title={t('assistant.article.missingTitle')}
            message={t('assistant.article.missing')}
            action={{
              variant: 'tinted',
              label: t('assistant.article.backToChat'),
              onPress: navigation.goBack,
            }}
          />
        ) : (
          <QueryView query={query} skeleton={<ArticleSkeleton />}>
            {article => <ArticleContent article={article} />}
          </QueryView>
        )}
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({ intro: { paddingVertical: 4 } });
