import { Platform } from 'react-native';

/** Before the prompt and after one refusal, Android 13 and later answer alike. */
function getPermissionResponse(answer: 'granted' | 'denied' | null) {
  if (answer === 'granted') return { status: 'granted', granted: true, canAskAgain: true };
  if (Platform.OS === 'android') return { status: 'denied', granted: false, canAskAgain: true };
  return { status: answer ?? 'undetermined', granted: false, canAskAgain: answer === null };
}

function createInitialState() {
  return {
    isRefused: false,
    answer: null,
    allowsExactAlarms: false,
    lastResponse: null,
    pending: new Map(),
    listeners: new Set(),
  };
}

export function createNotificationModules() {
  const state = createInitialState();
  const ignoreEvents = { addListener: () => ({ remove: () => undefined }) };

  const modules = {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => getPermissionResponse(state.answer),
      async requestPermissionsAsync() {
        state.answer = state.isRefused ? 'denied' : 'granted';
        return getPermissionResponse(state.answer);
      },
      getExactAlarmPermissionsAsync: async () => ({ granted: state.allowsExactAlarms }),
      async requestExactAlarmPermissionsAsync() {
        state.allowsExactAlarms = !state.isRefused;
        return { granted: state.allowsExactAlarms };
      },
    },
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: async (identifier, content, trigger) =>
        void state.pending.set(identifier, { identifier, content, trigger }),
      cancelScheduledNotificationAsync: async (identifier) => void state.pending.delete(identifier),
      getAllScheduledNotificationsAsync: async () => [...state.pending.values()],
    },
    ExpoNotificationsEmitter: {
      addListener(_eventName, listener) {
        state.listeners.add(listener);
        return { remove: () => state.listeners.delete(listener) };
      },
      emit: () => undefined,
      getLastNotificationResponse: () => state.lastResponse,
      clearLastNotificationResponse: () => void (state.lastResponse = null),
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
    ExpoNotificationCategoriesModule: { setNotificationCategoryAsync: jest.fn() },
    ExpoNotificationPresenter: { dismissNotificationAsync: jest.fn() },
    ExpoNotificationsHandlerModule: ignoreEvents,
    ExpoPushTokenManager: ignoreEvents,
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  };

  return {
    modules,
    state,
    reset: (changes) => Object.assign(state, createInitialState(), changes),
    emitResponse(response) {
      state.lastResponse = response;
      state.listeners.forEach((listener) => listener(response));
    },
  };
}
