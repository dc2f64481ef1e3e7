import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { spacing } from '../../styles/spacing';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling column of cards that fills a `Screen`. */
export function ScrollContent(props: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
