import type { i18n as I18n } from 'i18next';
import { type Persistor, persistStore } from 'redux-persist';
import { type AppStore, createAppStore } from './redux/store';
import type { AppServices } from './services/AppServices';
import { createI18n } from './translations/i18n';
import { getSupportedLanguage } from './translations/languages';

interface AppRuntime {
  i18n: I18n;
  store: AppStore;
  persistor: Persistor;
}

const runtimes = new WeakMap<AppServices, AppRuntime>();

function createAppRuntime(services: AppServices): AppRuntime {
  const deviceLanguage = getSupportedLanguage(
    services.locale.getLanguageCode(),
  );
  const i18n = createI18n(deviceLanguage);
  const store = createAppStore(services, i18n);
  store.subscribe(() => {
    const language = store.getState().settings.language ?? deviceLanguage;
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  });
  return { i18n, store, persistor: persistStore(store) };
}

/** The screens and the background task share one runtime: two stores would overwrite each other's storage. */
export function getAppRuntime(services: AppServices): AppRuntime {
  const runtime = runtimes.get(services) ?? createAppRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
