import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Review } from '../../../domain/review';
import { useFormatter } from '../../hooks/useFormatter';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Chip } from '../common/Chip';
import { StarRating } from './StarRating';

function collapseBlankLines(text: string): string {
  return text.replace(/\n\s*\n/g, '\n\n');
}

interface ReviewBodyProps {
  review: Review;
  /** Sits at the end of the author row. */
  accessory?: ReactNode;
}

/** The author row, stars and text of a review card. */
export function ReviewBody({ review, accessory }: ReviewBodyProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View style={styles.body}>
      <View style={layout.row}>
        <Avatar name={review.nickname} />
        <View style={layout.fill}>
          <AppText variant="bodyStrong">{review.nickname}</AppText>
          {review.stayMonth !== null && (
            <AppText variant="secondary" color="textSecondary">
              {t('reviews.stayMonth', {
                month: formatter.formatMonth(review.stayMonth),
              })}
            </AppText>
          )}
        </View>
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      <StarRating rating={review.rating} />
      {review.isWrittenBeforeStay && (
        <Chip
          tone="neutral"
          icon={CalendarClock}
          label={t('reviews.writtenBeforeStay')}
        />
      )}
      <AppText>{collapseBlankLines(review.body)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm },
  accessory: { marginHorizontal: -spacing.md },
});
