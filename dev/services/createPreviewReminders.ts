import type { Reminder, Reminders } from '../../src/data/reminders/reminders';
import type { Clock } from '../../src/data/services';

const PREFIX = 'reminder/';

/** Records reminders and shows none. `dispatchEvent(new Event('reminderopen'))` acts as a tap. */
export function createPreviewReminders(clock: Clock): Reminders {
  return {
    scheduleReminder: async (reminder) =>
      localStorage.setItem(PREFIX + reminder.notificationId, JSON.stringify(reminder)),
    cancelReminder: async (notificationId) => localStorage.removeItem(PREFIX + notificationId),
    async listReminders() {
      // As on a phone, the reply arrives in a later task.
      await new Promise((resolve) => setTimeout(resolve));
      return Object.keys(localStorage)
        .filter((key) => key.startsWith(PREFIX))
        .map((key) => JSON.parse(localStorage[key]) as Reminder)
        .filter(({ triggerTime }) => triggerTime > clock.getNow().toMillis());
    },
    addOpenListener(listener) {
      window.addEventListener('reminderopen', listener);
      return () => window.removeEventListener('reminderopen', listener);
    },
  };
}
