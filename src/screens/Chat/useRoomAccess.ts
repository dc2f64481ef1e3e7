import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useUserId } from '../../contexts/UserIdContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { syncDeviceCopy } from '../../redux/thunks/syncThunks';
import {
  type Member,
  subscribeToBan,
  subscribeToMembership,
} from '../../services/api/chatApi';
import {
  combineStatuses,
  type SubscriptionStatus,
  useSubscription,
} from './useSubscription';

interface RoomAccess {
  /** Null when the user is not a member. This and `isBanned` are undefined while loading. */
  member: Member | null | undefined;
  isBanned: boolean | undefined;
  hasLostMembership: boolean;
  status: SubscriptionStatus;
}

export function useRoomAccess(roomId: string): RoomAccess {
  const { firebase } = useServices();
  const userId = useUserId();
  const dispatch = useAppDispatch();
  const membership = useSubscription<Member | null>(
    useCallback(
      observer => subscribeToMembership(firebase, roomId, userId, observer),
      [firebase, roomId, userId],
    ),
  );
  const ban = useSubscription<boolean>(
    useCallback(
      observer => subscribeToBan(firebase, userId, observer),
      [firebase, userId],
    ),
  );

  const [hasBeenMember, setHasBeenMember] = useState(false);
  if (membership.data && !hasBeenMember) {
    setHasBeenMember(true);
  }
  const hasLostMembership = hasBeenMember && membership.data === null;

  // The server ends a membership when the stay changes, so the device copy is out of date.
  useEffect(() => {
    if (hasLostMembership) {
      dispatch(syncDeviceCopy());
    }
  }, [hasLostMembership, dispatch]);

  return {
    member: membership.data,
    isBanned: ban.data,
    hasLostMembership,
    status: combineStatuses([membership.status, ban.status]),
  };
}
