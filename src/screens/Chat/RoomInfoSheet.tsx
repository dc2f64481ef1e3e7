import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Referral } from '../../../domain/referral';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Divider } from '../../components/common/Divider';
import { IconRow } from '../../components/common/IconRow';
import type { Member } from '../../services/api/chatApi';
import { RoomRules } from './RoomRules';
import { useRoomHeading } from './useRoomHeading';

interface RoomInfoSheetProps {
  referral: Referral;
  members: Member[];
  ownUserId: string;
}

export function RoomInfoSheet({
  referral,
  members,
  ownUserId,
}: RoomInfoSheetProps): ReactNode {
  const { t } = useTranslation();
  const heading = useRoomHeading(referral);
  const nicknames = members.map(({ userId, nickname }) =>
    userId === ownUserId ? t('chat.info.ownNickname', { nickname }) : nickname,
  );
  return (
    <BottomSheet title={t('chat.info.title')}>
      <IconRow icon={MapPin} {...heading} />
      <IconRow
        icon={Users}
        title={t('chat.participantCount', { count: members.length })}
        subtitle={nicknames.join(', ')}
      />
      <Divider />
      <RoomRules />
    </BottomSheet>
  );
}
