import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../common/TextField';

type NicknameFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export function NicknameField(props: NicknameFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('nickname.label')}
      placeholder={t('nickname.placeholder')}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
