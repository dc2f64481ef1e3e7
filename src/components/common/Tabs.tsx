import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TabsProps<Value> {
  tabs: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function Tabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: TabsProps<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'primaryDark' : 'textSecondary'}
              align="center"
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', backgroundColor: colors.surface },
  tab: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.primary },
});
