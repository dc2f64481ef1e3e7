import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '../contexts/ServicesContext';

/** Returns a function that opens a URL in another app, or says that the device has none for it. */
export function useUrlOpener(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { toast } = useServices();
  return async url => {
    try {
      await Linking.openURL(url);
    } catch {
      toast.showMessage(t('errors.cannotOpenUrl'));
    }
  };
}
