import { getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../AppServices';

export const locale: DeviceLocale = {
  getLanguageCode: () => getLocales()[0]?.languageCode ?? 'en',
};
