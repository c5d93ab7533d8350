import { AppState } from 'react-native';

import type { AppLifecycle } from '../ports/app-lifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
