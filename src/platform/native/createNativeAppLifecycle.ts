import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

/** iOS is `inactive` while the app is visible under a system prompt or Control Center. */
function isForegroundState(appState: AppStateStatus): boolean {
  return appState === 'active' || appState === 'inactive';
}

export function createNativeAppLifecycle(): AppLifecycle {
  return {
    isForeground: () => isForegroundState(AppState.currentState),
    addForegroundListener(listener) {
      let wasForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', (appState) => {
        const isForeground = isForegroundState(appState);
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
  };
}
