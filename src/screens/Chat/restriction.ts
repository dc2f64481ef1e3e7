import type { Member } from '../../services/api/chatApi';

/** Returns the reason why `member` cannot post, or null when there is none. */
export function getRestriction(
  member: Member,
  isBanned: boolean,
  now: Date,
): 'banned' | 'roomReadOnly' | null {
  if (isBanned) {
    return 'banned';
  }
  return now < new Date(member.writableUntil) ? null : 'roomReadOnly';
}
