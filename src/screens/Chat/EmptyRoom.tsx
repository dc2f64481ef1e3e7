import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';

interface EmptyRoomProps {
  memberCount: number;
  canPost: boolean;
}

export function EmptyRoom({ memberCount, canPost }: EmptyRoomProps): ReactNode {
  const { t } = useTranslation();
  const writableVariant = memberCount === 1 ? 'onlyMember' : 'noMessages';
  const variant = canPost ? writableVariant : 'readOnly';
  return (
    <EmptyState
      icon={MessagesSquare}
      title={t(`chat.empty.${variant}.title`)}
      message={t(`chat.empty.${variant}.message`)}
    />
  );
}
