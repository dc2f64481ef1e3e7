import { AccessibilityInfo, Platform } from 'react-native';
import SimpleToast from 'react-native-simple-toast';
import type { Toast } from '../AppServices';

export const toast: Toast = {
  showMessage(message) {
    SimpleToast.show(message, SimpleToast.LONG);
    // TalkBack announces a system toast; on iOS the toast is a plain view that VoiceOver ignores.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  },
};
