import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import {
  CONFIGURATION,
  describeNotificationContract,
  REQUEST,
  RESPONSE,
} from '../../../test/contracts/notifications';
import { nativeModules, notificationCenter } from '../../../test/nativeModules';
import { createNotificationService } from './notifications';

function toNativeResponse({ actionId, deliveredAt, data }) {
  const content = Platform.select({ ios: { data }, android: { dataString: JSON.stringify(data) } });
  return {
    actionIdentifier: actionId ?? 'expo.modules.notifications.actions.DEFAULT',
    notification: { date: deliveredAt.getTime(), request: { identifier: 'rabies', content } },
  };
}

function createSubject({ isRefused = false, launchResponse = null } = {}) {
  new Directory(Paths.document).list().forEach((entry) => entry.delete());
  notificationCenter.reset({ isRefused, lastResponse: launchResponse && toNativeResponse(launchResponse) });
  return {
    service: createNotificationService(),
    emitResponse: (response) => notificationCenter.emitResponse(toNativeResponse(response)),
  };
}

describeNotificationContract(createSubject);

it.each([
  [REQUEST.trigger, { type: 'date', timestamp: Date.UTC(2040, 0, 1) }],
  [
    { type: 'daily', time: '08:05' },
    { type: 'daily', hour: 8, minute: 5 },
  ],
])('schedules the trigger %j on its channel', async (trigger, expected) => {
  await createSubject().service.scheduleNotification({ ...REQUEST, trigger, categoryId: 'dose' });
  expect(notificationCenter.state.pending.get('rabies')).toMatchObject({
    content: {
      title: 'Mochi',
      body: 'Rabies is due today',
      data: { petId: 'mochi' },
      categoryIdentifier: 'dose',
    },
    trigger: { ...expected, channelId: 'vaccines' },
  });
});

it('names the channels on Android', async () => {
  await createSubject().service.applyConfiguration(CONFIGURATION);
  const { calls } = nativeModules.ExpoNotificationChannelManager.setNotificationChannelAsync.mock;
  const expected = Platform.select({ ios: {}, android: CONFIGURATION.channelNames });
  expect(Object.fromEntries(calls.map(([id, { name }]) => [id, name]))).toEqual(expected);
});

it('registers actions that open the app', async () => {
  await createSubject().service.applyConfiguration(CONFIGURATION);
  const [[id, actions]] =
    nativeModules.ExpoNotificationCategoriesModule.setNotificationCategoryAsync.mock.calls;
  expect([id, actions]).toEqual([
    'dose',
    [{ identifier: 'given', buttonTitle: 'Given', options: { opensAppToForeground: true } }],
  ]);
});

it('delivers a launch response once when it also arrives as an event', () => {
  const { service, emitResponse } = createSubject({ launchResponse: RESPONSE });
  const listener = jest.fn();
  service.subscribeToResponses(listener);
  emitResponse(RESPONSE);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers each day’s response to a daily notification', () => {
  const { service, emitResponse } = createSubject();
  const listener = jest.fn();
  service.subscribeToResponses(listener);
  emitResponse(RESPONSE);
  emitResponse({ ...RESPONSE, deliveredAt: new Date('2026-06-15T14:00:00Z') });
  expect(listener).toHaveBeenCalledTimes(2);
});

it('dismisses the notification after an action', () => {
  const { service, emitResponse } = createSubject();
  service.subscribeToResponses(jest.fn());
  emitResponse({ ...RESPONSE, actionId: 'given' });
  expect(nativeModules.ExpoNotificationPresenter.dismissNotificationAsync).toHaveBeenCalledWith('rabies');
});

it('needs the exact alarm permission on Android only', async () => {
  expect(await createSubject().service.canScheduleExactAlarms()).toBe(Platform.OS === 'ios');
});
