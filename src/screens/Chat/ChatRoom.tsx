import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import type { Referral } from '../../../domain/referral';
import { LimitedScaleView } from '../../components/common/LimitedScaleView';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../contexts/ServicesContext';
import { type Member, subscribeToMembers } from '../../services/api/chatApi';
import { spacing } from '../../styles/spacing';
import { Composer } from './Composer';
import { ConnectionNotice } from './ConnectionNotice';
import { EmptyRoom } from './EmptyRoom';
import { MessageList } from './MessageList';
import { getRestriction } from './restriction';
import { RoomHeader } from './RoomHeader';
import { SubscriptionFallback } from './SubscriptionFallback';
import { useMessageHistory } from './useMessageHistory';
import {
  combineStatuses,
  type SubscriptionStatus,
  useSubscription,
} from './useSubscription';

interface ChatRoomProps {
  referral: Referral;
  member: Member;
  isBanned: boolean;
  accessStatus: SubscriptionStatus;
}

export function ChatRoom({
  referral,
  member,
  isBanned,
  accessStatus,
}: ChatRoomProps): ReactNode {
  const { roomId } = member;
  const { firebase, clock } = useServices();
  const history = useMessageHistory(roomId);
  const { data: members, status: membersStatus } = useSubscription<Member[]>(
    useCallback(
      observer => subscribeToMembers(firebase, roomId, observer),
      [firebase, roomId],
    ),
  );
  const status = combineStatuses([accessStatus, membersStatus, history.status]);
  const hasMessages = history.messages.length > 0;
  const isReady =
    members !== undefined &&
    (hasMessages || !history.isLoading) &&
    status.failureReason === null;
  const canPost = getRestriction(member, isBanned, clock.getNow()) === null;

  return (
    <Screen
      background="tint"
      header={<RoomHeader referral={referral} members={members} />}
      footer={
        <Composer
          member={member}
          isBanned={isBanned}
          messages={history.messages}
        />
      }
    >
      {!isReady && <SubscriptionFallback status={status} />}
      {isReady && status.isDisconnected && (
        <LimitedScaleView style={styles.notice}>
          <ConnectionNotice />
        </LimitedScaleView>
      )}
      {isReady &&
        (hasMessages ? (
          <MessageList history={history} members={members} />
        ) : (
          <EmptyRoom memberCount={members.length} canPost={canPost} />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
