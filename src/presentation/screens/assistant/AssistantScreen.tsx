import { useEffect, useMemo, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { questionAsked } from '../../../data/assistant/assistantSlice';
import { listExchanges } from '../../../data/assistant/history';
import { ChatMenu } from '../../components/assistant/ChatMenu';
import { Composer } from '../../components/assistant/Composer';
import { Thread } from '../../components/assistant/Thread';
import { ThreadSkeleton } from '../../components/assistant/ThreadSkeleton';
import { TopicChips } from '../../components/assistant/TopicChips';
import { useChatHistory } from '../../components/assistant/useChatHistory';
import { useReplyAnnouncement } from '../../components/assistant/useReplyAnnouncement';
import { Welcome } from '../../components/assistant/Welcome';
import { Column, OfflineNotice } from '../../components/common';
import { Screen, StackHeader } from '../../components/layout';
import { QueryView } from '../../components/query';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useRouteParams } from '../../navigation/types';
import { useAppDispatch, useAppSelector, useIsOffline } from '../../redux/hooks';
import { GUTTER } from '../../theme';

/** Queues the route's question; the queue holds it while offline or behind another reply. */
const useRouteQuestion = (): void => {
  const dispatch = useAppDispatch();
  const params = useRouteParams<'Assistant'>();
  useEffect(() => {
    if (params) {
      const { question, period, linkId, payoutId } = params;
      dispatch(questionAsked({ text: question, context: { ...period, linkId, payoutId } }));
    }
  }, [dispatch, params]);
};

export const AssistantScreen: FC = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const history = useChatHistory();
  const suggestions = useCachedQuery('getAssistantSuggestions', undefined);
  const localExchanges = useAppSelector(state => state.assistant.exchanges);
  const exchanges = useMemo(
    () => listExchanges(history.messages, localExchanges),
    [history.messages, localExchanges],
  );
  useRouteQuestion();
  useReplyAnnouncement();

  const header = (
    <StackHeader title={t('assistant.title')}>
      <ChatMenu hasMessages={exchanges.length > 0} />
    </StackHeader>
  );
  return (
    // The keyboard covers the bottom inset, so the offset takes that padding back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.container}
    >
      <Screen header={header}>
        {exchanges.length > 0 ? (
          <Thread exchanges={exchanges} history={history} />
        ) : (
          <ScrollView
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.welcome}
          >
            <QueryView query={history.query} skeleton={<ThreadSkeleton />}>
              {() => <Welcome suggestions={suggestions} />}
            </QueryView>
          </ScrollView>
        )}
        <Column gap={6} style={[styles.footer, { paddingBottom: insets.bottom + 8 }]}>
          {isOffline ? (
            <OfflineNotice message={t('assistant.offline')} />
          ) : (
            <TopicChips suggestions={suggestions} />
          )}
          <Composer />
        </Column>
      </Screen>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  welcome: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: GUTTER, paddingVertical: 8 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 4 },
});
