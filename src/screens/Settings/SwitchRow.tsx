import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { IconRow, type IconRowProps } from '../../components/common/IconRow';
import { Touchable } from '../../components/common/Touchable';
import { colors } from '../../styles/colors';

interface SwitchRowProps extends Omit<IconRowProps, 'accessory'> {
  isOn: boolean;
  isBusy: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the press target, since the switch alone is under 48 dp. */
export function SwitchRow({
  isOn,
  isBusy,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        trackColor={{ true: colors.primary, false: colors.inputBorder }}
        thumbColor={colors.surface}
        ios_backgroundColor={colors.inputBorder}
      />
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
  indicator: { pointerEvents: 'none' },
});
