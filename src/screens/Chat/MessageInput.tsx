import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { inputStyles } from '../../components/common/FormField';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { colors } from '../../styles/colors';
import { CONTROL_HEIGHT, radius, spacing } from '../../styles/spacing';
import { MAX_FONT_SCALE, typography } from '../../styles/typography';

// Leaves room for the header and the keyboard on a small phone.
const MAX_INPUT_HEIGHT_RATIO = 0.18;

interface MessageInputProps {
  text: string;
  isSending: boolean;
  onChangeText(text: string): void;
  onSend(): void;
}

export function MessageInput({
  text,
  isSending,
  onChangeText,
  onSend,
}: MessageInputProps): ReactNode {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_INPUT_HEIGHT_RATIO;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.row}>
      <TextInput
        multiline
        aria-label={t('chat.composer.label')}
        placeholder={t('chat.composer.placeholder')}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          inputStyles.box,
          styles.input,
          isFocused && styles.focusedInput,
          { maxHeight },
        ]}
      />
      <Touchable
        aria-label={t('chat.composer.send')}
        aria-busy={isSending}
        disabled={isSending}
        onPress={onSend}
        style={styles.sendButton}
      >
        {isSending ? (
          <ActivityIndicator color={colors.textOnDark} />
        ) : (
          <Icon icon={SendHorizontal} color="textOnDark" />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    borderRadius: CONTROL_HEIGHT / 2,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  focusedInput: { borderColor: colors.primary },
  sendButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
