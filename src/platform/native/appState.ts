import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import { createObservable, type Observable } from '../../utils/observable';
import type { AppState } from '..';

function convertStatus(status: AppStateStatus): AppState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export function observeAppState(): Observable<AppState> {
  const appState = createObservable(convertStatus(NativeAppState.currentState));
  NativeAppState.addEventListener('change', status =>
    appState.set(convertStatus(status)),
  );
  return appState;
}
