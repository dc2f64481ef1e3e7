import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '../utils/formatter';

export function useFormatter(): Formatter {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatter(language), [language]);
}
