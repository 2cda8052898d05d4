import { createParser } from 'eventsource-parser';
import { REQUEST_TIMEOUT_MS } from '../../constants/timing';
import { parseJson } from '../../utils/json';
import { createApiError, UNREACHABLE_ERROR } from './apiError';

export interface StreamEvent {
  name: string | undefined;
  /** Undefined when the event's data is not JSON. */
  data: unknown;
}

export interface EventStreamRequest {
  url: string;
  body: unknown;
  headers: Record<string, string>;
  signal: AbortSignal;
  onEvent(event: StreamEvent): void;
}

/**
 * Posts JSON and reads the response as server-sent events. It resolves when the response ends and
 * rejects with an `ApiError`. React Native's `fetch` cannot stream, so this uses `XMLHttpRequest`.
 */
export const readEventStream = ({
  url,
  body,
  headers,
  signal,
  onEvent,
}: EventStreamRequest): Promise<void> =>
  new Promise((resolve, reject) => {
    if (signal.aborted) {
      reject(UNREACHABLE_ERROR);
      return;
    }
    const request = new XMLHttpRequest();
    const parser = createParser({
      onEvent: ({ event, data }) => onEvent({ name: event, data: parseJson(data) }),
    });
    let offset = 0;
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    const abortRequest = () => request.abort();

    // `request.timeout` limits the whole call on Android, which would cut a long reply.
    const restartIdleTimer = () => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    };

    const parseNewText = () => {
      const newText = request.responseText.slice(offset);
      offset += newText.length;
      parser.feed(newText);
    };

    // React Native delivers text incrementally only to a listener attached before `send`.
    request.addEventListener('progress', () => {
      restartIdleTimer();
      if (request.status === 200) {
        parseNewText();
      }
    });
    request.addEventListener('load', () => {
      if (request.status === 200) {
        parseNewText();
        resolve();
      } else {
        reject(createApiError(request.status, parseJson(request.responseText)));
      }
    });
    // After a failure React Native overwrites `responseText` with its error message.
    request.addEventListener('error', () => reject(UNREACHABLE_ERROR));
    request.addEventListener('abort', () => reject(UNREACHABLE_ERROR));
    request.addEventListener('timeout', () => reject(UNREACHABLE_ERROR));
    request.addEventListener('loadend', () => {
      clearTimeout(idleTimer);
      signal.removeEventListener('abort', abortRequest);
    });
    signal.addEventListener('abort', abortRequest);

    request.open('POST', url);
    Object.entries({
      ...headers,
      'Content-Type': 'application/json',
      Accept: 'text/event-stream',
    }).forEach(([name, value]) => request.setRequestHeader(name, value));
    restartIdleTimer();
    request.send(JSON.stringify(body));
  });
