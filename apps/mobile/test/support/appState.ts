import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

export function installAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (event, listener) => {
    if (event === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };
}

export function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  for (const listener of [...listeners]) listener(status);
}
