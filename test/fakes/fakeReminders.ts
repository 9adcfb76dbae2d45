const ANDROID_PENDING_LIMIT = 50;

/** Like Notifee, it rejects a past time and silently drops what exceeds the platform's limit. */
export function createFakeReminders(clock) {
  const scheduled = new Map();
  const listeners = new Set();
  let hasUnreportedTap = false;
  const getPending = () =>
    [...scheduled.values()]
      .filter(({ triggerTime }) => triggerTime > clock.getNow().toMillis())
      .sort((a, b) => a.triggerTime - b.triggerTime);
  return {
    getPending,
    clearPending: () => scheduled.clear(),
    /** Taps a reminder. Before the app has launched, this is the tap that launches it. */
    openReminder() {
      hasUnreportedTap = listeners.size === 0;
      listeners.forEach((listener) => listener());
    },
    scheduleReminder: jest.fn(async (reminder) => {
      if (reminder.triggerTime <= clock.getNow().toMillis()) {
        throw new Error(`triggerTime ${reminder.triggerTime} is in the past.`);
      }
      if (getPending().length < ANDROID_PENDING_LIMIT) {
        scheduled.set(reminder.notificationId, reminder);
      }
    }),
    cancelReminder: jest.fn(async (notificationId) => void scheduled.delete(notificationId)),
    listReminders: jest.fn(async () => getPending()),
    addOpenListener(listener) {
      listeners.add(listener);
      if (hasUnreportedTap) listener();
      hasUnreportedTap = false;
      return () => listeners.delete(listener);
    },
  };
}
