import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlay } from '../../contexts/OverlayContext';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';

interface BackdropProps {
  children: ReactNode;
  justifyContent: 'center' | 'flex-end';
}

/** Dims the screen behind a sheet or a dialog, and closes it on a press outside. */
export function Backdrop({
  children,
  justifyContent,
}: BackdropProps): ReactNode {
  const { closeOverlay } = useOverlay();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <View
        onAccessibilityEscape={closeOverlay}
        style={[
          styles.content,
          { justifyContent, paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={closeOverlay}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1 },
});
