import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_REVIEW_LENGTH, MIN_REVIEW_LENGTH } from '../../../domain/review';
import { countCharacters } from '../../../domain/text';
import type { ReviewContent } from '../../hooks/useReviewForm';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { spacing } from '../../styles/spacing';
import { typography } from '../../styles/typography';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';
import { RatingField } from './RatingField';

interface ReviewFieldsProps {
  form: Pick<
    SchemaForm<ReviewContent>,
    'values' | 'setValue' | 'getErrorMessage'
  >;
}

export function ReviewFields({ form }: ReviewFieldsProps): ReactNode {
  const { t } = useTranslation();
  const length = countCharacters(form.values.body.trim());
  return (
    <Card>
      <RatingField
        rating={form.values.rating}
        errorMessage={form.getErrorMessage('rating')}
        onChange={rating => form.setValue('rating', rating)}
      />
      <View style={styles.bodyField}>
        <TextField
          multiline
          label={t('reviewForm.body')}
          placeholder={t('reviewForm.bodyPlaceholder')}
          value={form.values.body}
          errorMessage={form.getErrorMessage('body')}
          onChangeText={text => form.setValue('body', text)}
          style={styles.bodyInput}
        />
        <AppText
          variant="secondary"
          color={length > MAX_REVIEW_LENGTH ? 'danger' : 'textSecondary'}
          align="right"
        >
          {length < MIN_REVIEW_LENGTH
            ? t('reviewForm.shortCharacterCount', {
                length,
                minLength: MIN_REVIEW_LENGTH,
              })
            : t('reviewForm.characterCount', {
                length,
                maxLength: MAX_REVIEW_LENGTH,
              })}
        </AppText>
      </View>
      <Notice icon={Lightbulb} message={t('reviewForm.bodyHint')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bodyField: { gap: spacing.xs },
  // A fixed height scrolls the text inside the input, so the caret stays above the keyboard.
  bodyInput: {
    height: 152,
    lineHeight: typography.body.lineHeight,
    verticalAlign: 'top',
  },
});
