import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { colors } from '../../styles/colors';
import { radius, spacing } from '../../styles/spacing';
import type { MessageItem } from './messageItems';
import { useMessageOptions } from './useMessageOptions';

interface MessageBubbleProps {
  item: MessageItem;
}

export function MessageBubble({ item }: MessageBubbleProps): ReactNode {
  const { message, nickname, isOwn } = item;
  const { t } = useTranslation();
  const time = useFormatter().formatTime(message.createdAt);
  const authorName = nickname ?? t('chat.formerParticipant');
  const options = useMessageOptions(message, authorName);
  const openOptions = isOwn
    ? options.confirmDeletion
    : options.openModerationSheet;

  return (
    <Touchable
      aria-label={`${isOwn ? t('chat.you') : authorName}: ${message.body}, ${time}`}
      accessibilityActions={[
        { name: 'longpress', label: t('chat.messageOptions') },
      ]}
      onAccessibilityAction={openOptions}
      onPress={openOptions}
      onLongPress={openOptions}
      style={[styles.bubble, isOwn && styles.ownBubble]}
    >
      {!isOwn && (
        <AppText
          variant="secondaryStrong"
          color={nickname === null ? 'textSecondary' : 'primaryDark'}
        >
          {authorName}
        </AppText>
      )}
      <AppText color={isOwn ? 'textOnDark' : 'text'}>{message.body}</AppText>
      <AppText
        variant="caption"
        color={isOwn ? 'textOnDark' : 'textSecondary'}
        align="right"
      >
        {time}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  ownBubble: { backgroundColor: colors.primary },
});
