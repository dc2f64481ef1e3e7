import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlay } from '../../contexts/OverlayContext';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { LimitedScaleView } from './LimitedScaleView';

interface BottomSheetProps {
  title: string;
  children: ReactNode;
}

/** Shown with `openOverlay`. */
export function BottomSheet({ title, children }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlay();
  const insets = useSafeAreaInsets();
  return (
    <Backdrop justifyContent="flex-end">
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <LimitedScaleView style={[layout.row, styles.titleRow]}>
          <AppText role="heading" variant="heading" style={layout.fill}>
            {title}
          </AppText>
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={closeOverlay}
          />
        </LimitedScaleView>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  titleRow: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: { gap: spacing.md, padding: spacing.lg },
});
