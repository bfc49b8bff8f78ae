import type {
  NotificationRequest,
  NotificationResponse,
  NotificationService,
  PermissionStatus,
} from '../../src/platform/notifications';
import type { PreviewControls, SimulatedResponse } from '../previewControls';
import type { PreviewOptions } from '../previewOptions';

interface NotificationState {
  hasRequestedPermission: boolean;
  pending: NotificationRequest[];
  launchResponse: SimulatedResponse | null;
}

type NotificationControls = Pick<
  PreviewControls,
  'listPendingNotifications' | 'deliverNotificationResponse' | 'setLaunchResponse'
>;

const INITIAL_STATE: NotificationState = { hasRequestedPermission: false, pending: [], launchResponse: null };

function toResponse({ data, actionId, deliveredAt }: SimulatedResponse): NotificationResponse {
  return { data, actionId: actionId ?? null, deliveredAt: new Date(deliveredAt ?? Date.now()) };
}

/** Keeps scheduled notifications in `localStorage` and never displays them. */
export function createNotifications({ storage, deny }: Pick<PreviewOptions, 'storage' | 'deny'>): {
  service: NotificationService;
  controls: NotificationControls;
} {
  const storageKey = `notifications-${storage}`;
  const listeners = new Set<(response: NotificationResponse) => void>();

  function readState(): NotificationState {
    return { ...INITIAL_STATE, ...JSON.parse(localStorage.getItem(storageKey) ?? '{}') };
  }

  function updateState(changes: Partial<NotificationState>): void {
    localStorage.setItem(storageKey, JSON.stringify({ ...readState(), ...changes }));
  }

  function listPendingExcept(id: string): NotificationRequest[] {
    return readState().pending.filter((request) => request.id !== id);
  }

  async function getPermission(): Promise<PermissionStatus> {
    if (!readState().hasRequestedPermission) return 'undetermined';
    return deny.includes('notifications') ? 'denied' : 'granted';
  }

  let { launchResponse } = readState();
  updateState({ launchResponse: null });

  return {
    service: {
      applyConfiguration: async () => undefined,
      getPermission,
      requestPermission() {
        updateState({ hasRequestedPermission: true });
        return getPermission();
      },
      canScheduleExactAlarms: async () => !deny.includes('exactAlarms'),
      requestExactAlarms: async () => undefined,
      listPendingIds: async () => readState().pending.map(({ id }) => id),
      scheduleNotification: async (request) =>
        updateState({ pending: [...listPendingExcept(request.id), request] }),
      cancelNotification: async (id) => updateState({ pending: listPendingExcept(id) }),
      subscribeToResponses(listener) {
        listeners.add(listener);
        if (launchResponse) listener(toResponse(launchResponse));
        launchResponse = null;
        return () => void listeners.delete(listener);
      },
    },
    controls: {
      listPendingNotifications: () => readState().pending,
      deliverNotificationResponse: (response) =>
        listeners.forEach((listener) => listener(toResponse(response))),
      setLaunchResponse: (response) => updateState({ launchResponse: response }),
    },
  };
}
