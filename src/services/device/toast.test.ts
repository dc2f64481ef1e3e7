import { AccessibilityInfo, Platform } from 'react-native';
import SimpleToast from 'react-native-simple-toast';
import { toast } from './toast';

jest.mock('react-native-simple-toast', () => ({ show: jest.fn(), LONG: 3.5 }));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

it('shows the message for the long duration', () => {
  toast.showMessage('Checked recently');

  expect(SimpleToast.show).toHaveBeenCalledWith('Checked recently', 3.5);
});

it('announces the message to VoiceOver', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  toast.showMessage('Checked recently');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Checked recently',
  );
});

it('does not repeat the announcement that Android makes', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  toast.showMessage('Checked recently');

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
