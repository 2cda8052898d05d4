import { isRecord } from '../../utils/json';
import type { NewMessageRequest, ReplyDoneEvent, ReplyTextEvent } from '../api';
import { createApiError, UNREACHABLE_ERROR, type ApiError } from '../network/apiError';
import { readEventStream, type StreamEvent } from '../network/eventStream';
import type { HttpClient } from '../network/httpClient';

export const MESSAGES_URL = '/assistant/messages';

interface Options {
  httpClient: HttpClient;
  request: NewMessageRequest;
  idempotencyKey: string;
  signal: AbortSignal;
  onStatus(text: string): void;
  onDelta(text: string): void;
}

/** Sends a question and resolves with the stored exchange. It rejects with an `ApiError`. */
export const streamReply = (options: Options): Promise<ReplyDoneEvent> =>
  new Promise((resolve, reject: (error: ApiError) => void) => {
    const { httpClient, request, idempotencyKey, signal, onStatus, onDelta } = options;

    const handleEvent = ({ name, data }: StreamEvent) => {
      if (!isRecord(data)) {
        return;
      }
      switch (name) {
        case 'status':
          return onStatus((data as ReplyTextEvent).text);
        case 'delta':
          return onDelta((data as ReplyTextEvent).text);
        case 'done':
          return resolve(data as ReplyDoneEvent);
        case 'error':
          return reject(createApiError(200, data));
      }
    };

    httpClient
      .authorize(accessToken =>
        readEventStream({
          url: httpClient.baseUrl.replace(/\/$/, '') + MESSAGES_URL,
          body: request,
          headers: { Authorization: `Bearer ${accessToken}`, 'Idempotency-Key': idempotencyKey },
          signal,
          onEvent: handleEvent,
        }),
      )
      // A response that ends without `done` or `error` is a dropped stream.
      .then(() => reject(UNREACHABLE_ERROR), reject);
  });
