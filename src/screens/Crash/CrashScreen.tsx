import { type ReactNode, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { useServices } from '../../contexts/ServicesContext';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const { splashScreen } = useServices();

  // After an error in the first render, the navigator never hides the splash screen.
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <Screen>
      <ErrorState
        title={t('crash.title')}
        message={t('crash.message')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
