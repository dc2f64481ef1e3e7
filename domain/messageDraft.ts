import type { Message } from './message';

/** The content of the chat's input. */
export interface MessageDraft {
  /** Every attempt uses this id until one is known to be stored, so a retry cannot add a second message. */
  messageId: string;
  text: string;
  /** The body of the attempt in flight. */
  pendingBody: string | null;
  error: Error | null;
  /** True when an attempt that seemed to fail was stored, and `text` has been edited since. */
  isEarlierVersionSent: boolean;
}

export function createMessageDraft(messageId: string): MessageDraft {
  return {
    messageId,
    text: '',
    pendingBody: null,
    error: null,
    isEarlierVersionSent: false,
  };
}

export function applyEdit(draft: MessageDraft, text: string): MessageDraft {
  const isEarlierVersionSent = draft.isEarlierVersionSent && text !== '';
  return { ...draft, text, error: null, isEarlierVersionSent };
}

export function applyAttempt(draft: MessageDraft, body: string): MessageDraft {
  return {
    ...draft,
    pendingBody: body,
    error: null,
    isEarlierVersionSent: false,
  };
}

/** Ignores the failure of an attempt whose message the listener has already delivered. */
export function applyFailure(
  draft: MessageDraft,
  messageId: string,
  error: Error,
): MessageDraft {
  return messageId === draft.messageId
    ? { ...draft, pendingBody: null, error }
    : draft;
}

/** Starts the next draft, which keeps the text that `storedMessage` does not cover. */
export function applyDelivery(
  draft: MessageDraft,
  storedMessage: Pick<Message, 'id' | 'body'>,
  nextMessageId: string,
): MessageDraft {
  const { id, body } = storedMessage;
  if (id !== draft.messageId) {
    return draft;
  }
  const nextDraft = createMessageDraft(nextMessageId);
  const text = draft.text.trimStart();
  if (text === '' || text.trimEnd() === body) {
    return nextDraft;
  }
  if (body === draft.pendingBody && text.startsWith(body)) {
    return { ...nextDraft, text: text.slice(body.length).trimStart() };
  }
  return { ...nextDraft, text: draft.text, isEarlierVersionSent: true };
}
