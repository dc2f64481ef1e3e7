import { type ReactNode, useState } from 'react';
import { getRoomId } from '../../../domain/chat';
import type { ReferralScreenProps } from '../../routes/withReferral';
import { AccessEnded } from './AccessEnded';
import { RoomAccessGuard } from './RoomAccessGuard';

export function ChatScreen({ referral }: ReferralScreenProps): ReactNode {
  const roomId = getRoomId(referral);
  // A change of the stay must not switch the open screen to another room unannounced.
  const [initialRoomId] = useState(roomId);

  if (roomId === null || roomId !== initialRoomId) {
    return <AccessEnded />;
  }
  return <RoomAccessGuard referral={referral} roomId={roomId} />;
}
