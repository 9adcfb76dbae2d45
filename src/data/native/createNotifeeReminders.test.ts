import notifee, { EventType } from '@notifee/react-native';
import { createNotifeeReminders } from './createNotifeeReminders';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getTriggerNotifications: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  AndroidImportance: { DEFAULT: 3 },
  EventType: { PRESS: 1, DELIVERED: 3 },
  TriggerType: { TIMESTAMP: 0 },
}));

const reminder = {
  notificationId: 'watch-2027-05-14',
  triggerTime: Date.parse('2027-05-14T19:00:00Z'),
  watchDays: [{ biteId: 'first', day: 4 }],
  title: 'Title',
  body: 'Body',
  channelName: 'Channel',
};

function emitEvent(type) {
  return notifee.onForegroundEvent.mock.lastCall[0]({ type, detail: {} });
}

test('a scheduled reminder is listed unchanged', async () => {
  const reminders = createNotifeeReminders();
  await reminders.scheduleReminder(reminder);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  notifee.getTriggerNotifications.mockResolvedValueOnce([{ notification, trigger }]);

  expect(await reminders.listReminders()).toEqual([reminder]);
});

test('a tap before the app listens is reported once', async () => {
  const reminders = createNotifeeReminders();
  const listener = jest.fn();
  await emitEvent(EventType.PRESS);

  const removeListener = reminders.addOpenListener(listener);
  removeListener();
  reminders.addOpenListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a delivery is not reported as a tap', async () => {
  const listener = jest.fn();
  createNotifeeReminders().addOpenListener(listener);

  await emitEvent(EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});
