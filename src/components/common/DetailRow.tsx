import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LimitedScaleView } from './LimitedScaleView';

interface DetailRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
}

export function DetailRow({ icon, label, value }: DetailRowProps): ReactNode {
  return (
    <LimitedScaleView style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icon} color="accent" />
      </View>
      <View style={[layout.fill, layout.spreadRow]}>
        <AppText color="textSecondary">{label}</AppText>
        <AppText variant="bodyStrong" align="right" style={styles.value}>
          {value}
        </AppText>
      </View>
    </LimitedScaleView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  value: { flexGrow: 1 },
  icon: { paddingTop: 2 },
});
