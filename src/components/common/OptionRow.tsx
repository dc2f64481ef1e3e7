import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { iconSize, radius, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LimitedScaleView } from './LimitedScaleView';
import { Touchable } from './Touchable';

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  isChecked: boolean;
  onPress(): void;
}

export function OptionRow({
  role,
  label,
  isChecked,
  onPress,
}: OptionRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={layout.row}
    >
      <View
        style={[
          styles.indicator,
          role === 'radio' && styles.radioIndicator,
          isChecked && styles.checkedIndicator,
        ]}
      >
        {isChecked && (
          <Icon icon={Check} color="textOnDark" size={iconSize.small} />
        )}
      </View>
      <LimitedScaleView style={styles.label}>
        <AppText>{label}</AppText>
      </LimitedScaleView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radius.chip,
  },
  label: { flex: 1, paddingVertical: spacing.sm },
  radioIndicator: { borderRadius: radius.round },
  checkedIndicator: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
});
