import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';
import type { Clock } from '../../domain/clock';
import type { FirebaseClients } from './api/firebaseClients';

export type Unsubscribe = () => void;

export interface CrashReporter {
  /** Never rejects: a report that cannot be delivered is dropped. */
  reportError(error: unknown): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface ImageCapture {
  /** Resolves with the URI of a PNG of exactly `size` physical pixels, which replaces the previous one. */
  captureView(
    viewRef: RefObject<View | null>,
    size: ImageSize,
  ): Promise<string>;
  deleteCapture(): Promise<void>;
}

export interface ShareSheet {
  /** Also resolves when the user cancels the sheet. */
  shareImage(imageUri: string): Promise<void>;
}

export interface Toast {
  showMessage(message: string): void;
}

interface ReferralNotification {
  referralId: string;
  title: string;
  body: string;
  /** The translated name of the Android notification channel. */
  channelName: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Resolves with true when the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces an earlier notification with the same `referralId`. */
  showNotification(notification: ReferralNotification): Promise<void>;
  cancelNotification(referralId: string): Promise<void>;
  /** Calls `listener` for each press, including the press that launched the app. */
  subscribeToPresses(listener: (referralId: string) => void): Unsubscribe;
}

export interface BackgroundFetch {
  /** Asks the OS to run `task` periodically. Safe to call again, also after `stopFetching`. */
  startFetching(task: () => Promise<void>): Promise<void>;
  stopFetching(): Promise<void>;
}

export interface DatePickerProps {
  isVisible: boolean;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  languageCode: string;
  /** All dates are in the device's time zone. */
  initialDate: Date;
  minimumDate: Date;
  maximumDate: Date;
  onConfirm(date: Date): void;
  onCancel(): void;
}

export interface DeviceLocale {
  /** The ISO 639-1 code of the device's first language. */
  getLanguageCode(): string;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

/** Everything that the app needs from its host. Each entry point and each test constructs its own. */
export interface AppServices {
  firebase: FirebaseClients;
  crashReporter: CrashReporter;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  imageCapture: ImageCapture;
  shareSheet: ShareSheet;
  toast: Toast;
  notifications: Notifications;
  backgroundFetch: BackgroundFetch;
  DatePicker: ComponentType<DatePickerProps>;
  locale: DeviceLocale;
  splashScreen: SplashScreen;
  clock: Clock;
}
