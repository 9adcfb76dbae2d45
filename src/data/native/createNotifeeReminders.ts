import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Reminder, Reminders } from '../reminders/reminders';

const CHANNEL_ID = 'daily-check';

async function scheduleReminder(reminder: Reminder): Promise<void> {
  // Creating an existing channel only renames it. On iOS the call does nothing.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: reminder.channelName,
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.createTriggerNotification(
    {
      id: reminder.notificationId,
      title: reminder.title,
      body: reminder.body,
      data: { reminder: JSON.stringify(reminder) },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.triggerTime,
      // An exact alarm needs a permission, and without it is silently not scheduled.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function listReminders(): Promise<Reminder[]> {
  return (await notifee.getTriggerNotifications()).flatMap(({ notification }) => {
    const json = notification.data?.reminder;
    return typeof json === 'string' ? [JSON.parse(json) as Reminder] : [];
  });
}

/** Call it while the bundle loads: Notifee needs its background handler before any event. */
export function createNotifeeReminders(): Reminders {
  let openListener: (() => void) | undefined;
  let hasUnreportedTap = false;

  function reportTap(): void {
    hasUnreportedTap = !openListener;
    openListener?.();
  }

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) reportTap();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    scheduleReminder,
    cancelReminder: (notificationId) => notifee.cancelTriggerNotification(notificationId),
    listReminders,
    addOpenListener(listener) {
      openListener = listener;
      if (hasUnreportedTap) reportTap();
      // iOS reports the tap that launched the app as an event.
      else if (Platform.OS === 'android') {
        notifee.getInitialNotification().then(
          (initialNotification) => initialNotification && reportTap(),
          () => undefined,
        );
      }
      return () => {
        openListener = undefined;
      };
    },
  };
}
