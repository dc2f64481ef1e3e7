import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Referral } from '../../../domain/referral';
import { Header } from '../../components/common/Header';
import { IconButton } from '../../components/common/IconButton';
import { useOverlay } from '../../contexts/OverlayContext';
import { useUserId } from '../../contexts/UserIdContext';
import type { Member } from '../../services/api/chatApi';
import { RoomInfoSheet } from './RoomInfoSheet';
import { useRoomHeading } from './useRoomHeading';

interface RoomHeaderProps {
  referral: Referral;
  members?: Member[];
}

export function RoomHeader({ referral, members }: RoomHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const userId = useUserId();
  const heading = useRoomHeading(referral, members?.length);
  const infoButton = members && (
    <IconButton
      icon={Info}
      label={t('chat.info.title')}
      onPress={() =>
        openOverlay(
          <RoomInfoSheet
            referral={referral}
            members={members}
            ownUserId={userId}
          />,
        )
      }
    />
  );
  return <Header {...heading} right={infoButton} />;
}
