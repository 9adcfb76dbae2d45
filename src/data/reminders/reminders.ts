export interface ReminderTexts {
  title: string;
  body: string;
  /** The name of the Android notification channel. */
  channelName: string;
}

/** One notification, which covers every watch that is running on its date. */
export interface Reminder extends ReminderTexts {
  notificationId: string;
  /** Milliseconds since the epoch. */
  triggerTime: number;
  watchDays: { biteId: string; day: number }[];
}

export interface Reminders {
  /** Replaces a pending reminder with the same `notificationId`. Rejects for a past time. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(notificationId: string): Promise<void>;
  listReminders(): Promise<Reminder[]>;
  /** Reports each tap, including one that launched the app. Returns the unsubscribe function. */
  addOpenListener(listener: () => void): () => void;
}
