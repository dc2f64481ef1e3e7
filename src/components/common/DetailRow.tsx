import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface DetailRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
}

export function DetailRow({ icon, label, value }: DetailRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} color="accent" />
      </View>
      <View style={[layout.fill, layout.spreadRow]}>
        <AppText color="textSecondary">{label}</AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
});
