import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errorMessage';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: Error | null;
}

/** Explains a failed request. Renders nothing when `error` is null. */
export function ErrorNotice({ error }: ErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  const message = error === null ? undefined : getErrorMessage(error, t);
  useAnnouncement(message);
  return (
    message !== undefined && (
      <Notice tone="danger" icon={CircleAlert} message={message} />
    )
  );
}
