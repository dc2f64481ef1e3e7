import type { CalendarDate } from '../../../domain/calendarDate';
import type { Message } from '../../../domain/message';
import type { Member } from '../../services/api/chatApi';
import { toLocalDate } from '../../utils/localDate';

export interface MessageItem {
  message: Message;
  /** Null when the author is no longer a member. */
  nickname: string | null;
  isOwn: boolean;
  /** Set on a day's first message. As an item of its own, a separator would move when older messages load and take the scroll anchor with it. */
  separatorDate: CalendarDate | null;
}

export function createMessageItems(
  messages: Message[],
  members: Member[],
  ownUserId: string,
): MessageItem[] {
  const nicknamesByUserId = new Map(
    members.map(member => [member.userId, member.nickname]),
  );
  const dates = messages.map(message => toLocalDate(message.createdAt));
  return messages.map((message, index) => {
    const date = dates[index] ?? null;
    return {
      message,
      nickname: nicknamesByUserId.get(message.userId) ?? null,
      isOwn: message.userId === ownUserId,
      separatorDate: date === dates[index - 1] ? null : date,
    };
  });
}
