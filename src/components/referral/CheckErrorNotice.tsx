import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckError } from '../../../domain/referral';
import { Notice } from '../common/Notice';

const MESSAGE_KEYS = {
  'source changed': 'checkError.sourceChanged',
  'not responding': 'checkError.notResponding',
  'not found': 'checkError.notFound',
} as const;

interface CheckErrorNoticeProps {
  lastError: CheckError;
}

export function CheckErrorNotice({
  lastError,
}: CheckErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon={TriangleAlert}
      tone="warning"
      message={t(MESSAGE_KEYS[lastError])}
    />
  );
}
