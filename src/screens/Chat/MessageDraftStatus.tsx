import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { MAX_MESSAGE_LENGTH } from '../../../domain/chat';
import type { MessageDraft } from '../../../domain/messageDraft';
import { countCharacters } from '../../../domain/text';
import { AppText } from '../../components/common/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getFailureReason } from '../../services/api/failureReason';
import type { ColorName } from '../../styles/colors';
import {
  getErrorMessage,
  getValidationMessage,
} from '../../utils/errorMessage';

const COUNTDOWN_CHARACTER_COUNT = 100;

function describeSendError(error: Error, t: TFunction): string {
  if (error instanceof z.ZodError) {
    return getValidationMessage(error.issues[0]?.message, t);
  }
  // Firestore gives no reason. A ban, a closed room and a lost membership have their own states, which leaves the rate limit.
  if (getFailureReason(error) === 'permissionDenied') {
    return t('chat.composer.tooFast');
  }
  return getErrorMessage(error, t);
}

function describeMessageDraft(
  draft: MessageDraft,
  t: TFunction,
): { text: string; color: ColorName } | null {
  if (draft.error !== null) {
    return { text: describeSendError(draft.error, t), color: 'danger' };
  }
  if (draft.isEarlierVersionSent) {
    return { text: t('chat.composer.earlierVersionSent'), color: 'warning' };
  }
  const remainingCount =
    MAX_MESSAGE_LENGTH - countCharacters(draft.text.trim());
  if (remainingCount < 0) {
    const text = t('chat.composer.excess', { count: -remainingCount });
    return { text, color: 'danger' };
  }
  if (remainingCount <= COUNTDOWN_CHARACTER_COUNT) {
    const text = t('chat.composer.remaining', { count: remainingCount });
    return { text, color: 'textSecondary' };
  }
  return null;
}

interface MessageDraftStatusProps {
  draft: MessageDraft;
}

/** The line above the input: the outcome of the last send, or the countdown to the length limit. */
export function MessageDraftStatus({
  draft,
}: MessageDraftStatusProps): ReactNode {
  const { t } = useTranslation();
  const status = describeMessageDraft(draft, t);
  const hasSendOutcome = draft.error !== null || draft.isEarlierVersionSent;
  useAnnouncement(hasSendOutcome ? status?.text : undefined);
  return (
    status !== null && (
      <AppText variant="secondaryStrong" color={status.color}>
        {status.text}
      </AppText>
    )
  );
}
