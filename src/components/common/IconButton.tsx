import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import {
  iconSize,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../../styles/spacing';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFilled = false,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.box, isFilled && styles.filledBox]}>
        <Icon
          icon={icon}
          color={isFilled ? 'textOnDark' : 'text'}
          size={iconSize.large}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: spacing.xs,
  },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  filledBox: { backgroundColor: colors.primary },
});
