import { createListenerMiddleware, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { api } from '../api';
import type { Dependencies } from '../dependencies';
import { toApiError } from '../network/apiError';
import {
  replyCompleted,
  replyFailed,
  replyStarted,
  replyStatusChanged,
  replyTextAppended,
  type AssistantState,
  type LocalExchange,
} from './assistantSlice';
import { streamReply } from './streamReply';
import { createTextPacer } from './textPacer';

interface State {
  api: ReturnType<typeof api.reducer>;
  assistant: AssistantState;
  session: { isOffline: boolean };
}

type Dispatch = ThunkDispatch<State, Dependencies, UnknownAction>;

const selectNextExchange = ({ assistant, session }: State): LocalExchange | undefined =>
  assistant.stream || session.isOffline
    ? undefined
    : assistant.exchanges.find(exchange => exchange.status === 'queued');

/** Also updates the offline copy. A request already in flight may predate the reply. */
const reloadHistory = async (dispatch: Dispatch): Promise<void> => {
  await dispatch(api.util.getRunningQueryThunk('listAssistantMessages', {}));
  dispatch(api.util.prefetch('listAssistantMessages', {}, { force: true }));
};

/** Sends queued questions one at a time while online, whichever screen is open. */
export const createAssistantMiddleware = ({ httpClient }: Dependencies) => {
  const listener = createListenerMiddleware<State, Dispatch>();

  // Stop, clear and sign-out all end `stream`; cancelling the effect aborts its request.
  listener.startListening({
    predicate: (_, state, previousState) =>
      state.assistant.stream?.key !== previousState.assistant.stream?.key,
    effect: async (_, { cancelActiveListeners, dispatch, getState, pause, signal }) => {
      cancelActiveListeners();
      const exchange = getState().assistant.exchanges.find(({ status }) => status === 'streaming');
      if (!exchange) {
        return;
      }
      const pacer = createTextPacer(text => dispatch(replyTextAppended(text)), signal);
      const outcome = await streamReply({
        httpClient,
        request: exchange.request,
        idempotencyKey: exchange.key,
        signal,
        onStatus: text => dispatch(replyStatusChanged(text)),
        onDelta: pacer.append,
      }).then(
        ({ message }) => replyCompleted(message),
        error => replyFailed(toApiError(error)),
      );
      await pause(pacer.drain());
      dispatch(outcome);
      if (replyCompleted.match(outcome)) {
        await reloadHistory(dispatch);
      } else if (outcome.payload.code === 'feature_unavailable') {
        dispatch(api.util.invalidateTags(['me']));
      }
    },
  });

  listener.startListening({
    predicate: (_, state) => selectNextExchange(state) !== undefined,
    effect: (_, { dispatch, getState }) => {
      const exchange = selectNextExchange(getState());
      if (exchange) {
        dispatch(replyStarted(exchange.key));
      }
    },
  });

  return listener.middleware;
};
