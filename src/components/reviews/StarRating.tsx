import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_RATING } from '../../../domain/review';
import { colors } from '../../styles/colors';
import { iconSize } from '../../styles/spacing';

export const RATINGS = Array.from(
  { length: MAX_RATING },
  (_, index) => index + 1,
);

interface StarIconProps {
  isFilled: boolean;
  size: number;
}

export function StarIcon({ isFilled, size }: StarIconProps): ReactNode {
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? colors.starOutline : colors.inputBorder}
      fill={isFilled ? colors.star : colors.transparent}
    />
  );
}

interface StarRatingProps {
  rating: number;
  size?: number;
}

export function StarRating({
  rating,
  size = iconSize.medium,
}: StarRatingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', { count: rating })}
      style={styles.stars}
    >
      {RATINGS.map(value => (
        <StarIcon key={value} isFilled={value <= rating} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 2 },
});
