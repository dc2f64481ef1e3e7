import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../common/TextField';

type LabelFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export function LabelField(props: LabelFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('referralForm.label')}
      placeholder={t('referralForm.labelPlaceholder')}
      autoCapitalize="sentences"
      autoComplete="off"
      {...props}
    />
  );
}
