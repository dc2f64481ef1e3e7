import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isMessageRemoved } from '../../../domain/message';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { iconSize, radius, spacing } from '../../styles/spacing';
import { DaySeparator } from './DaySeparator';
import { MessageBubble } from './MessageBubble';
import type { MessageItem } from './messageItems';

function RemovedMessage(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.compactRow, styles.removedMessage]}>
      <Icon icon={Ban} color="textSecondary" size={iconSize.small} />
      <AppText variant="secondary" color="textSecondary" style={layout.shrink}>
        {t('chat.messageRemoved')}
      </AppText>
    </View>
  );
}

interface MessageRowProps {
  item: MessageItem;
}

export function MessageRow({ item }: MessageRowProps): ReactNode {
  const { message, isOwn, separatorDate } = item;
  return (
    <View style={styles.row}>
      {separatorDate !== null && <DaySeparator date={separatorDate} />}
      <View style={[styles.message, isOwn && styles.ownMessage]}>
        {isMessageRemoved(message) ? (
          <RemovedMessage />
        ) : (
          <MessageBubble item={item} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  message: { alignSelf: 'flex-start', maxWidth: '86%' },
  ownMessage: { alignSelf: 'flex-end' },
  removedMessage: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.inputBorder,
    borderRadius: radius.dialog,
  },
});
