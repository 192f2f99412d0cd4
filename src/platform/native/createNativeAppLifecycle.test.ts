import { AppState, type AppStateStatus } from 'react-native';

import { createNativeAppLifecycle } from './createNativeAppLifecycle';

const changeListeners = new Set<(appState: AppStateStatus) => void>();

function setAppState(appState: AppStateStatus): void {
  AppState.currentState = appState;
  changeListeners.forEach((listener) => listener(appState));
}

beforeEach(() => {
  changeListeners.clear();
  setAppState('active');
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    changeListeners.add(listener);
    return { remove: () => changeListeners.delete(listener) };
  });
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
] as const)('maps the state %s to isForeground=%s', (appState, expectedIsForeground) => {
  setAppState(appState);

  expect(createNativeAppLifecycle().isForeground()).toBe(expectedIsForeground);
});

it('notifies once for each change between foreground and background', () => {
  const listener = jest.fn();
  createNativeAppLifecycle().addForegroundListener(listener);

  (['inactive', 'background', 'background', 'inactive', 'active'] as const).forEach(setAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('does not notify after unsubscribing', () => {
  const listener = jest.fn();
  createNativeAppLifecycle().addForegroundListener(listener)();

  setAppState('background');

  expect(listener).not.toHaveBeenCalled();
});
