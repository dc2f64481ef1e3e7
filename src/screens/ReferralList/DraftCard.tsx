import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../../domain/draft';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { Divider } from '../../components/common/Divider';
import { TextLink } from '../../components/common/TextLink';
import { CheckProgress } from '../../components/referral/CheckProgress';
import { useOverlay } from '../../contexts/OverlayContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { removeDraft } from '../../redux/slices/draftsSlice';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/spacing';
import { CardHeading } from './CardHeading';

interface DraftCardProps {
  draft: Draft;
}

export function DraftCard({ draft }: DraftCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { openOverlay } = useOverlay();
  const isSubmitting = useAppSelector(state =>
    state.session.submittingDraftIds.includes(draft.id),
  );
  const message =
    draft.failureReason === null
      ? t('draft.saved')
      : t(`errors.${draft.failureReason}`, {
          defaultValue: t('errors.unknown'),
        });

  function confirmDeletion(): void {
    openOverlay(
      <ConfirmDialog
        title={t('deleteReferral.title', { label: draft.label })}
        message={t('draft.deleteMessage')}
        confirmLabel={t('deleteReferral.confirm')}
        onConfirm={() => dispatch(removeDraft(draft.id))}
      />,
    );
  }

  return (
    <Card>
      <CardHeading label={draft.label} status={draft.status} checkedAt={null} />
      <Divider />
      {isSubmitting ? (
        <CheckProgress />
      ) : (
        <View>
          <AppText color="textSecondary">{message}</AppText>
          <View style={[layout.spreadRow, styles.actions]}>
            <TextLink
              icon={Pencil}
              label={t('draft.correct')}
              onPress={() =>
                navigation.navigate('AddReferral', { draftId: draft.id })
              }
            />
            <TextLink
              isDestructive
              icon={Trash}
              label={t('common.delete')}
              onPress={confirmDeletion}
            />
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginBottom: -spacing.sm },
});
