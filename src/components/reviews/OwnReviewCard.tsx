import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Review } from '../../../domain/review';
import { useOverlay } from '../../contexts/OverlayContext';
import { useServices } from '../../contexts/ServicesContext';
import { useReviewReload } from '../../hooks/useReviewQueries';
import { deleteReview } from '../../services/api/reviewApi';
import { spacing } from '../../styles/spacing';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';
import { ReviewBody } from './ReviewBody';

interface OwnReviewCardProps {
  review: Review;
  heading: ReactNode;
  canEdit: boolean;
}

export function OwnReviewCard({
  review,
  heading,
  canEdit,
}: OwnReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { firebase, toast } = useServices();
  const { openOverlay } = useOverlay();
  const navigation = useNavigation();
  const reloadReviews = useReviewReload();

  function confirmDeletion(): void {
    openOverlay(
      <ConfirmDialog
        title={t('deleteReview.title')}
        message={t('deleteReview.message', {
          facilityName: review.facilityName,
        })}
        confirmLabel={t('deleteReview.confirm')}
        progressLabel={t('common.deleting')}
        onConfirm={async () => {
          await deleteReview(firebase, review.id).finally(reloadReviews);
          toast.showMessage(t('deleteReview.deleted'));
        }}
      />,
    );
  }

  return (
    <Card>
      {heading}
      {review.hidden && (
        <Notice tone="warning" icon={EyeOff} message={t('reviews.hidden')} />
      )}
      <ReviewBody review={review} />
      <View style={styles.actions}>
        {canEdit && (
          <View style={styles.action}>
            <Button
              variant="secondary"
              icon={Pencil}
              label={t('common.edit')}
              onPress={() => navigation.navigate('EditReview', { review })}
            />
          </View>
        )}
        <View style={styles.action}>
          <Button
            variant="secondaryDanger"
            icon={Trash}
            label={t('common.delete')}
            onPress={confirmDeletion}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
