import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ProportionBar } from '../../components/common/ProportionBar';
import { StarRating } from '../../components/reviews/StarRating';
import { useFormatter } from '../../hooks/useFormatter';
import type { RatingSummary } from '../../services/api/reviewApi';
import { layout } from '../../styles/layout';
import { iconSize, spacing } from '../../styles/spacing';

interface RatingSummaryCardProps {
  summary: RatingSummary;
}

/** Renders nothing when no review is visible. */
export function RatingSummaryCard({
  summary: { averageRating, reviewCount, distribution },
}: RatingSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (averageRating === null) {
    return null;
  }
  const average = formatter.formatNumber(averageRating, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const reviews = t('reviews.count', { count: reviewCount });

  return (
    <Card style={styles.card}>
      <View
        accessible
        aria-label={t('reviews.averageLabel', { average, reviews })}
        style={styles.average}
      >
        <AppText variant="display">{average}</AppText>
        <StarRating rating={Math.round(averageRating)} size={iconSize.small} />
        <AppText
          variant="secondary"
          color="textSecondary"
          style={styles.reviewCount}
        >
          {reviews}
        </AppText>
      </View>
      <View style={styles.distribution}>
        {distribution.map(({ rating, count }) => (
          <View
            key={rating}
            accessible
            aria-label={t('reviews.distributionLabel', {
              stars: t('reviews.stars', { count: rating }),
              reviews: t('reviews.count', { count }),
            })}
            style={layout.compactRow}
          >
            <AppText variant="secondary" color="textSecondary">
              {rating}
            </AppText>
            <View style={layout.fill}>
              <ProportionBar proportion={count / reviewCount} />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  average: { alignItems: 'center' },
  reviewCount: { marginTop: spacing.xs },
  distribution: { flexGrow: 1, minWidth: 120 },
});
