import { View } from 'react-native';

export function createMemoryStorage(initialItems = []) {
  const items = new Map(initialItems);
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

function createFakeConnectivity(isInitiallyOnline) {
  const listeners = new Set();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setIsOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

function createFakeNotifications() {
  const listeners = new Set();
  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    showNotification: jest.fn(async () => {}),
    cancelNotification: jest.fn(async () => {}),
    subscribeToPresses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressNotification: referralId =>
      listeners.forEach(listener => listener(referralId)),
  };
}

function createFakeClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

function FakeDatePicker({ isVisible, ...pickerProps }) {
  return isVisible && <View testID="date-picker" {...pickerProps} />;
}

/** Every service but `firebase` and `storage`. */
export function createFakeServices({
  isOnline = true,
  languageCode = 'en',
} = {}) {
  return {
    crashReporter: { reportError: jest.fn(async () => {}) },
    connectivity: createFakeConnectivity(isOnline),
    imageCapture: {
      captureView: jest.fn(async () => 'file:///card.png'),
      deleteCapture: jest.fn(async () => {}),
    },
    shareSheet: { shareImage: jest.fn(async () => {}) },
    toast: { showMessage: jest.fn() },
    notifications: createFakeNotifications(),
    backgroundFetch: {
      startFetching: jest.fn(async () => {}),
      stopFetching: jest.fn(async () => {}),
    },
    DatePicker: FakeDatePicker,
    locale: { getLanguageCode: () => languageCode },
    splashScreen: { hide: jest.fn(async () => {}) },
    clock: createFakeClock(),
  };
}
