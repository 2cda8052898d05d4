import type { PushMessage } from '../push';

const isKnownKind = (kind: unknown): kind is PushMessage['kind'] =>
  kind === 'payout' || kind === 'white_label_request' || kind === 'sponsorship_request';

/** Returns null for a payload that this version cannot handle, such as one of a newer kind. */
export const parsePushMessage = (payload?: Record<string, unknown>): PushMessage | null => {
  const { notificationId, kind, targetId, title, body } = payload ?? {};
  const isValid =
    typeof notificationId === 'string' &&
    isKnownKind(kind) &&
    typeof targetId === 'string' &&
    typeof title === 'string' &&
    typeof body === 'string';
  return isValid ? { notificationId, kind, targetId, title, body } : null;
};
