import type {
  NotificationRequest,
  NotificationResponse,
  NotificationService,
} from '../../src/platform/notifications';

interface Scenario {
  isRefused?: boolean;
  launchResponse?: NotificationResponse;
}

interface Subject {
  service: NotificationService;
  emitResponse(response: NotificationResponse): void;
}

export const CONFIGURATION = {
  channelNames: { vaccines: 'Vaccines', medications: 'Medications' },
  categories: [{ id: 'dose', actions: [{ id: 'given', title: 'Given' }] }],
};

export const REQUEST: NotificationRequest = {
  id: 'rabies',
  channel: 'vaccines',
  title: 'Mochi',
  body: 'Rabies is due today',
  trigger: { type: 'date', timestamp: Date.UTC(2040, 0, 1) },
  data: { petId: 'mochi' },
};

export const RESPONSE: NotificationResponse = {
  actionId: null,
  deliveredAt: new Date('2026-06-14T14:00:00Z'),
  data: { petId: 'mochi' },
};

export function describeNotificationContract(createSubject: (scenario: Scenario) => Subject) {
  describe('NotificationService contract', () => {
    it('is undetermined before the first prompt', async () => {
      expect(await createSubject({}).service.getPermission()).toBe('undetermined');
    });

    describe.each([
      [false, 'granted'],
      [true, 'denied'],
    ])('after a prompt (refused: %s)', (isRefused, expected) => {
      it('returns the answer', async () => {
        expect(await createSubject({ isRefused }).service.requestPermission()).toBe(expected);
      });

      it('remembers the answer', async () => {
        const { service } = createSubject({ isRefused });
        await service.requestPermission();
        expect(await service.getPermission()).toBe(expected);
      });
    });

    it('can schedule exact alarms once the owner has allowed them', async () => {
      const { service } = createSubject({});
      await service.requestExactAlarms();
      expect(await service.canScheduleExactAlarms()).toBe(true);
    });

    it('keeps pending notifications when the configuration is applied again', async () => {
      const { service } = createSubject({});
      await service.applyConfiguration(CONFIGURATION);
      await service.scheduleNotification({ ...REQUEST, categoryId: 'dose' });
      await service.applyConfiguration(CONFIGURATION);
      expect(await service.listPendingIds()).toEqual(['rabies']);
    });

    it('replaces a pending notification with the same id', async () => {
      const { service } = createSubject({});
      await service.scheduleNotification(REQUEST);
      await service.scheduleNotification({ ...REQUEST, trigger: { type: 'daily', time: '08:30' } });
      expect(await service.listPendingIds()).toEqual(['rabies']);
    });

    it('cancels only the given id', async () => {
      const { service } = createSubject({});
      await service.scheduleNotification(REQUEST);
      await service.scheduleNotification({ ...REQUEST, id: 'deworming' });
      await service.cancelNotification('rabies');
      expect(await service.listPendingIds()).toEqual(['deworming']);
    });

    it.each([null, 'given'])('delivers a response with the action %s', (actionId) => {
      const { service, emitResponse } = createSubject({});
      const listener = jest.fn();
      service.subscribeToResponses(listener);
      emitResponse({ ...RESPONSE, actionId });
      expect(listener.mock.calls).toEqual([[{ ...RESPONSE, actionId }]]);
    });

    it('delivers the launch response to the first subscriber only', () => {
      const { service } = createSubject({ launchResponse: RESPONSE });
      const listener = jest.fn();
      service.subscribeToResponses(listener)();
      service.subscribeToResponses(listener);
      expect(listener.mock.calls).toEqual([[RESPONSE]]);
    });

    it('delivers nothing after unsubscribing', () => {
      const { service, emitResponse } = createSubject({});
      const listener = jest.fn();
      service.subscribeToResponses(listener)();
      emitResponse(RESPONSE);
      expect(listener).not.toHaveBeenCalled();
    });
  });
}
