import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { radius, spacing } from '../../styles/spacing';
import { AVATAR_SIZE } from './Avatar';
import { Card } from './Card';

interface SkeletonLineProps {
  width: DimensionValue;
}

function SkeletonLine({ width }: SkeletonLineProps): ReactNode {
  return <View style={[styles.line, { width }]} />;
}

function SkeletonCard(): ReactNode {
  return (
    <Card>
      <View style={layout.row}>
        <View style={styles.avatar} />
        <View style={[layout.fill, layout.stack]}>
          <SkeletonLine width="40%" />
          <SkeletonLine width="65%" />
        </View>
      </View>
      <SkeletonLine width="100%" />
      <SkeletonLine width="90%" />
      <SkeletonLine width="55%" />
    </Card>
  );
}

/** The loading state of a list of cards that start with an avatar row. */
export function CardListSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
  line: {
    height: spacing.lg,
    borderRadius: radius.chip,
    backgroundColor: colors.divider,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
});
