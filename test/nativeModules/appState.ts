import { AppState } from 'react-native';

const listeners = new Set<(state: string) => void>();

// React Native's Jest preset replaces `AppState` with a mock that has no events.
beforeEach(() => {
  listeners.clear();
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export function leaveAndReturn() {
  for (const state of ['inactive', 'background', 'active']) listeners.forEach((listener) => listener(state));
}
