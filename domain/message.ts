import * as z from 'zod';
import { MESSAGE_DELETE_WINDOW_MS } from './chat';

export const messageSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  userId: z.string(),
  body: z.string(),
  createdAt: z.iso.datetime(),
  hidden: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

/** The body stays empty after `hidden` is cleared, until `redactHiddenMessage` restores it. */
export function isMessageRemoved(message: Message): boolean {
  return message.hidden || message.body === '';
}

export function isInDeleteWindow(message: Message, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(message.createdAt);
  return ageMs < MESSAGE_DELETE_WINDOW_MS;
}
