import { createSelector } from '@reduxjs/toolkit';
import type { Referral } from '../../domain/referral';
import { isWaiting } from '../../domain/waiting';
import type { ReferralEntry } from './slices/deviceCopySlice';
import type { RootState } from './store';

function getSortRank(referral: Referral): number {
  if (referral.status === 'assigned') {
    return 0;
  }
  return isWaiting(referral) ? 1 : 2;
}

function compareEntries(
  { referral: first }: ReferralEntry,
  { referral: second }: ReferralEntry,
): number {
  return (
    getSortRank(first) - getSortRank(second) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Assigned referrals first, then waiting ones, then final ones; oldest first within each group. */
export const selectEntries = createSelector(
  (state: RootState) => state.deviceCopy.entries,
  entries => Object.values(entries).sort(compareEntries),
);

export const selectReferrals = createSelector(selectEntries, entries =>
  entries.map(entry => entry.referral),
);

export const selectLastCheckedAt = createSelector(
  selectReferrals,
  referrals =>
    referrals
      .flatMap(referral => referral.lastCheckedAt ?? [])
      .sort()
      .pop() ?? null,
);

export const selectBlockedUserIds = createSelector(
  (state: RootState) => state.blockedUsers.items,
  blockedUsers => new Set(blockedUsers.map(user => user.userId)),
);

export function selectIsOnline(state: RootState): boolean {
  return state.session.isOnline;
}

export function selectUserId(state: RootState): string | null {
  return state.account.userId;
}

export function selectNickname(state: RootState): string {
  return state.settings.nickname;
}
