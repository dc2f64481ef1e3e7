import type {
  BackgroundFetch,
  Connectivity,
  KeyValueStorage,
  ShareSheet,
  Toast,
} from '../../src/services/AppServices';

const TOAST_DURATION_MS = 3500;
const BACKGROUND_FETCH_INTERVAL_MS = 60 * 1000;

export function createBrowserStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

export const browserToast: Toast = {
  showMessage(message) {
    document.querySelector('.toast')?.remove();
    const element = document.createElement('div');
    element.className = 'toast';
    element.role = 'status';
    element.textContent = message;
    document.body.append(element);
    setTimeout(() => element.remove(), TOAST_DURATION_MS);
  },
};

/** Downloads the image, since a desktop browser has no share sheet. */
export const browserShareSheet: ShareSheet = {
  async shareImage(imageUri) {
    const link = document.createElement('a');
    link.href = imageUri;
    link.download = 'turnus.png';
    link.click();
  },
};

let fetchTimerId: number | undefined;

export const browserBackgroundFetch: BackgroundFetch = {
  async startFetching(task) {
    window.clearInterval(fetchTimerId);
    fetchTimerId = window.setInterval(task, BACKGROUND_FETCH_INTERVAL_MS);
  },
  async stopFetching() {
    window.clearInterval(fetchTimerId);
  },
};
