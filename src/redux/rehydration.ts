import type { Persistor } from 'redux-persist';

export async function waitForRehydration(persistor: Persistor): Promise<void> {
  if (persistor.getState().bootstrapped) {
    return;
  }
  return new Promise(resolve => {
    const unsubscribe = persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) {
        unsubscribe();
        resolve();
      }
    });
  });
}
