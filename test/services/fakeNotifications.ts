import type {
  NotificationConfiguration,
  NotificationRequest,
  NotificationResponse,
  NotificationService,
  PermissionStatus,
} from '../../src/platform/notifications';

/** Keeps notifications in memory. Tests set and read the public fields. */
export class FakeNotifications implements NotificationService {
  permission: PermissionStatus = 'undetermined';
  /** The owner's answer to the system prompt. */
  promptAnswer: PermissionStatus = 'granted';
  exactAlarmsAllowed = true;
  configuration: NotificationConfiguration | null = null;
  readonly pending = new Map<string, NotificationRequest>();
  private readonly listeners = new Set<(response: NotificationResponse) => void>();
  private launchResponse: NotificationResponse | null = null;

  /** Before the app starts, this makes `response` the one that launches it. */
  emitResponse(response: NotificationResponse): void {
    if (this.listeners.size === 0) this.launchResponse = response;
    this.listeners.forEach((listener) => listener(response));
  }

  async applyConfiguration(configuration: NotificationConfiguration): Promise<void> {
    this.configuration = configuration;
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async canScheduleExactAlarms(): Promise<boolean> {
    return this.exactAlarmsAllowed;
  }

  async requestExactAlarms(): Promise<void> {
    this.exactAlarmsAllowed = true;
  }

  async listPendingIds(): Promise<string[]> {
    return [...this.pending.keys()];
  }

  async scheduleNotification(request: NotificationRequest): Promise<void> {
    this.pending.set(request.id, request);
  }

  async cancelNotification(id: string): Promise<void> {
    this.pending.delete(id);
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
    this.listeners.add(listener);
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = null;
    return () => void this.listeners.delete(listener);
  }
}
