import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../styles/layout';
import { iconSize, spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

export function TextLink({
  label,
  onPress,
  icon,
  isDestructive = false,
}: TextLinkProps): ReactNode {
  const color = isDestructive ? 'danger' : 'primaryDark';
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      {icon && <Icon icon={icon} color={color} size={iconSize.small} />}
      <AppText variant="secondaryStrong" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
