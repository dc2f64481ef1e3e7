import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLastWritableDate } from '../../../domain/chat';
import type { Referral } from '../../../domain/referral';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { useToday } from '../../hooks/useToday';
import { AccessEnded } from './AccessEnded';
import { ChatRoom } from './ChatRoom';
import { JoinForm } from './JoinForm';
import { RoomHeader } from './RoomHeader';
import { SubscriptionFallback } from './SubscriptionFallback';
import { useRoomAccess } from './useRoomAccess';

interface RoomAccessGuardProps {
  referral: Referral;
  roomId: string;
}

/** Shows the room to a member, and to anyone else the nickname prompt or the reason why they cannot join. */
export function RoomAccessGuard({
  referral,
  roomId,
}: RoomAccessGuardProps): ReactNode {
  const { stayStart, stayEnd } = referral;
  const { t } = useTranslation();
  const today = useToday();
  const { member, isBanned, hasLostMembership, status } = useRoomAccess(roomId);
  const isLoaded = member !== undefined && isBanned !== undefined;

  if (hasLostMembership) {
    return <AccessEnded />;
  }
  if (isLoaded && member !== null) {
    return (
      <ChatRoom
        referral={referral}
        member={member}
        isBanned={isBanned}
        accessStatus={status}
      />
    );
  }

  const isReady = isLoaded && status.failureReason === null;
  const isRoomClosed =
    stayStart !== null && getLastWritableDate(stayStart, stayEnd) < today;
  if (isReady && !isBanned && !isRoomClosed) {
    return (
      <JoinForm referral={referral} isDisconnected={status.isDisconnected} />
    );
  }
  return (
    <Screen background="tint" header={<RoomHeader referral={referral} />}>
      {isReady ? (
        <EmptyState
          icon={Lock}
          title={t('chat.join.refused')}
          message={t(
            isBanned ? 'chat.restriction.banned' : 'errors.roomReadOnly',
          )}
        />
      ) : (
        <SubscriptionFallback status={status} />
      )}
    </Screen>
  );
}
