import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { FormField } from '../common/FormField';
import { Touchable } from '../common/Touchable';
import { RATINGS, StarIcon } from './StarRating';

const STAR_SIZE = 44;

interface RatingFieldProps {
  /** 0 until the user chooses one. */
  rating: number;
  errorMessage?: string;
  onChange(rating: number): void;
}

export function RatingField({
  rating,
  errorMessage,
  onChange,
}: RatingFieldProps): ReactNode {
  const { t } = useTranslation();
  const ratingNames = t('reviewForm.ratingNames', { returnObjects: true });
  return (
    <FormField label={t('reviewForm.rating')} errorMessage={errorMessage}>
      <View role="radiogroup" style={styles.stars}>
        {RATINGS.map(value => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t('reviews.stars', { count: value })}
            aria-checked={value === rating}
            onPress={() => onChange(value)}
            style={styles.star}
          >
            <StarIcon isFilled={value <= rating} size={STAR_SIZE} />
          </Touchable>
        ))}
      </View>
      {errorMessage === undefined && (
        <AppText
          variant="secondaryStrong"
          color={rating === 0 ? 'textSecondary' : 'primaryDark'}
          align="center"
        >
          {ratingNames[rating]}
        </AppText>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  star: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
