import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, radius } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LimitedScaleView } from './LimitedScaleView';

export interface IconRowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  accessory?: ReactNode;
}

/** A tinted icon box beside a title and a subtitle. */
export function IconRow({
  icon,
  title,
  subtitle,
  isDestructive = false,
  accessory,
}: IconRowProps): ReactNode {
  const { foreground, background } = isDestructive ? tones.danger : tones.brand;
  return (
    <LimitedScaleView style={[layout.row, styles.row]}>
      <View style={[styles.iconBox, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={foreground} />
      </View>
      <View style={layout.fill}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </LimitedScaleView>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  iconBox: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
