import { AppState, type AppStateStatus } from 'react-native';

/** Notifies the listeners that React Native's Jest mock has recorded and that are still subscribed. */
export function setAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([eventName, listener], index) => {
    const isRemoved = results[index].value.remove.mock.calls.length > 0;
    if (eventName === 'change' && !isRemoved) listener(appState);
  });
}
