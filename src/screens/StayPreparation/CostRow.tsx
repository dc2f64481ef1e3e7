import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { layout } from '../../styles/layout';

interface CostRowProps {
  label: string;
  detail: string;
  amount: string;
}

export function CostRow({ label, detail, amount }: CostRowProps): ReactNode {
  return (
    <View accessible>
      <AppText>{label}</AppText>
      <View style={layout.spreadRow}>
        <AppText variant="secondary" color="textSecondary">
          {detail}
        </AppText>
        <AppText variant="bodyStrong" style={styles.amount}>
          {amount}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { marginLeft: 'auto' },
});
