import BootSplash from 'react-native-bootsplash';
import type { SplashScreen } from '../AppServices';

export const splashScreen: SplashScreen = {
  hide: () => BootSplash.hide({ fade: true }),
};
