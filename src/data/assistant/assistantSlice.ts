import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { nanoid } from 'nanoid';
import { api, type ChatMessage, type NewMessageRequest } from '../api';
import type { ApiError } from '../network/apiError';
import { signedOut } from '../session/sessionSlice';

/** A question and its reply, held here until the loaded history has caught up with them. */
export interface LocalExchange {
  /** The `Idempotency-Key` of every attempt. */
  key: string;
  request: NewMessageRequest;
  status: 'queued' | 'streaming' | 'stopped' | 'failed' | 'complete';
  /** What the last interrupted attempt showed. */
  partialText: string;
  isRetry: boolean;
  reply?: ChatMessage;
  error?: ApiError;
}

export interface AssistantState {
  exchanges: LocalExchange[];
  /** Separate from `exchanges`, so that a delta does not change the list's data. */
  stream: { key: string; text: string; statusText: string | null } | null;
  lastAskedKey: string | null;
  draft: string;
  /** The refused question whose text went back into `draft`. */
  rejection: { request: NewMessageRequest; error: ApiError } | null;
}

const initialState: AssistantState = {
  exchanges: [],
  stream: null,
  lastAskedKey: null,
  draft: '',
  rejection: null,
};

const REJECTION_STATUSES: ApiError['status'][] = [413, 422, 429];

const isPending = ({ status }: LocalExchange): boolean =>
  status === 'queued' || status === 'streaming';

const findExchange = (state: AssistantState, key: string | undefined) =>
  state.exchanges.find(exchange => exchange.key === key);

const removeExchange = (state: AssistantState, key: string) => {
  state.exchanges = state.exchanges.filter(exchange => exchange.key !== key);
};

/** A repeat of a pending question is a double tap, and is ignored. */
const enqueueQuestion = (state: AssistantState, key: string, request: NewMessageRequest) => {
  const isRepeat = state.exchanges.some(
    exchange => isPending(exchange) && JSON.stringify(exchange.request) === JSON.stringify(request),
  );
  if (!isRepeat) {
    state.exchanges.push({ key, request, status: 'queued', partialText: '', isRetry: false });
    state.lastAskedKey = key;
    state.rejection = null;
  }
};

const endStream = (state: AssistantState, changes: Partial<LocalExchange>) => {
  const exchange = findExchange(state, state.stream?.key);
  if (exchange) {
    Object.assign(exchange, changes, { partialText: state.stream?.text || exchange.partialText });
  }
  state.stream = null;
};

/** True when `messages` hold at least as much of the exchange as the phone does. */
const isSuperseded = (exchange: LocalExchange, messages: ChatMessage[]): boolean => {
  const stored = messages.filter(message => message.idempotencyKey === exchange.key);
  const reply = stored.find(message => message.role === 'assistant');
  if (isPending(exchange) || stored.length === 0) {
    return false;
  }
  return exchange.status === 'complete'
    ? reply?.status === 'complete'
    : reply !== undefined || exchange.partialText === '';
};

export const assistantSlice = createSlice({
  name: 'assistant',
  initialState,
  reducers: {
    draftChanged: (state, action: PayloadAction<string>) => {
      state.draft = action.payload;
      state.rejection = null;
    },
    draftSent: {
      prepare: () => ({ payload: nanoid() }),
      reducer: (state, action: PayloadAction<string>) => {
        const text = state.draft.trim();
        if (text) {
          enqueueQuestion(state, action.payload, { ...state.rejection?.request, text });
          state.draft = '';
        }
      },
    },
    questionAsked: {
      prepare: (request: NewMessageRequest) => ({ payload: { key: nanoid(), request } }),
      reducer: (state, { payload }: PayloadAction<Pick<LocalExchange, 'key' | 'request'>>) =>
        enqueueQuestion(state, payload.key, payload.request),
    },
    questionRetried: (
      state,
      { payload }: PayloadAction<Pick<LocalExchange, 'key' | 'request' | 'partialText'>>,
    ) => {
      const exchange = findExchange(state, payload.key);
      if (!exchange) {
        state.exchanges.push({ ...payload, status: 'queued', isRetry: true });
      } else if (!isPending(exchange)) {
        Object.assign(exchange, { status: 'queued', isRetry: true, error: undefined });
      }
    },
    questionRemoved: (state, action: PayloadAction<string>) =>
      removeExchange(state, action.payload),
    replyStarted: (state, { payload: key }: PayloadAction<string>) => {
      const exchange = findExchange(state, key);
      if (exchange) {
        exchange.status = 'streaming';
        state.stream = { key, text: '', statusText: null };
      }
    },
    replyStatusChanged: (state, action: PayloadAction<string>) => {
      if (state.stream) {
        state.stream.statusText = action.payload;
      }
    },
    replyTextAppended: (state, action: PayloadAction<string>) => {
      if (state.stream) {
        state.stream.text += action.payload;
      }
    },
    replyCompleted: (state, action: PayloadAction<ChatMessage>) =>
      endStream(state, { status: 'complete', reply: action.payload }),
    replyStopped: state => endStream(state, { status: 'stopped' }),
    replyFailed: (state, { payload: error }: PayloadAction<ApiError>) => {
      const exchange = findExchange(state, state.stream?.key);
      endStream(state, { status: 'failed', error });
      // With a newer draft in the field, the refused question stays in the thread instead.
      const isRejection = REJECTION_STATUSES.includes(error.status);
      if (exchange && isRejection && !exchange.isRetry && state.draft === '') {
        removeExchange(state, exchange.key);
        state.draft = exchange.request.text;
        state.rejection = { request: exchange.request, error };
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(api.endpoints.clearAssistantMessages.matchFulfilled, ({ draft }) => ({
        ...initialState,
        draft,
      }))
      .addMatcher(api.endpoints.listAssistantMessages.matchFulfilled, (state, { payload }) => {
        state.exchanges = state.exchanges.filter(
          exchange => !isSuperseded(exchange, payload.results),
        );
      }),
});

export const {
  draftChanged,
  draftSent,
  questionAsked,
  questionRemoved,
  questionRetried,
  replyCompleted,
  replyFailed,
  replyStarted,
  replyStatusChanged,
  replyStopped,
  replyTextAppended,
} = assistantSlice.actions;
