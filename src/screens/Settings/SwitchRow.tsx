import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { IconRow, type IconRowProps } from '../../components/common/IconRow';
import { Touchable } from '../../components/common/Touchable';
import { colors } from '../../styles/colors';
import { iconSize, radius } from '../../styles/spacing';

const THUMB_SIZE = 26;

interface SwitchRowProps extends Omit<IconRowProps, 'accessory'> {
  isOn: boolean;
  isBusy: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, since the platform's own is under 48 dp. */
export function SwitchRow({
  isOn,
  isBusy,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb}>
        {isOn && <Icon icon={Check} size={iconSize.small} />}
      </View>
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onChange(!isOn)}
    >
      <IconRow {...rowProps} accessory={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE * 2,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
});
