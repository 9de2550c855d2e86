import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle, LifecycleState } from '../app-lifecycle';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'inactive' ? status : 'background';
}

export const lifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};
