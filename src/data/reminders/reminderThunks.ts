import { selectActiveBites } from '../bites/biteSelectors';
import { reminderStatusChanged } from '../bites/bitesSlice';
import { WATCH_DAY_COUNT } from '../bites/watch';
import { selectLocale } from '../content/i18n/languageSelectors';
import { createTaskQueue } from '../storage/createTaskQueue';
import type { AppThunk } from '../store';
import { planReminders } from './planReminders';
import type { Reminder } from './reminders';

const enqueueReminderTask = createTaskQueue();

/** The texts name no person and no symptom, because a lock screen shows them. */
function createExpectedReminders(): AppThunk<Promise<Reminder[]>> {
  return async (_dispatch, getState, { services, i18n }) => {
    const locale = selectLocale(getState());
    await i18n.loadLanguages(locale);
    const t = i18n.getFixedT(locale, 'bites');
    const state = getState();
    const now = services.clock.getNow();
    return planReminders(selectActiveBites(state), state.settings.reminderHour, now).map((plan) => {
      const [day, otherDay] = new Set(plan.watchDays.map((watchDay) => watchDay.day));
      const hasOneDay = day !== undefined && otherDay === undefined;
      return {
        ...plan,
        title: hasOneDay
          ? t('reminders.titleWithDay', { day, dayCount: WATCH_DAY_COUNT })
          : t('reminders.title'),
        body: t('reminders.body'),
        channelName: t('reminders.channelName'),
      };
    });
  };
}

function applyExpectedReminders(
  shouldReplaceAll: boolean,
): AppThunk<Promise<'scheduled' | 'notPermitted' | 'failed'>> {
  return async (dispatch, getState, { services: { reminders, permissions } }) => {
    const isPermitted = (await permissions.checkPermission('notifications')) === 'granted';
    const pending = await reminders.listReminders();
    const expected = await dispatch(createExpectedReminders());
    const { loadStatus, unreadableBiteIds } = getState().bites;

    // A bite that cannot be read at the moment keeps its reminders.
    const obsolete = pending.filter(
      ({ notificationId, watchDays }) =>
        loadStatus === 'loaded' &&
        !expected.some((reminder) => reminder.notificationId === notificationId) &&
        !watchDays.some(({ biteId }) => unreadableBiteIds.includes(biteId)),
    );
    const pendingJson = new Set(pending.map((reminder) => JSON.stringify(reminder)));
    const changed = expected.filter(
      (reminder) => isPermitted && (shouldReplaceAll || !pendingJson.has(JSON.stringify(reminder))),
    );

    const results = await Promise.allSettled([
      ...obsolete.map(({ notificationId }) => reminders.cancelReminder(notificationId)),
      ...changed.map((reminder) => reminders.scheduleReminder(reminder)),
    ]);
    if (!isPermitted) return 'notPermitted';
    return results.some(({ status }) => status === 'rejected') ? 'failed' : 'scheduled';
  };
}

/** Makes the pending notifications match the log. Never rejects: a failure is kept in the state. */
export function reconcileReminders({ shouldReplaceAll = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().bites.loadStatus === 'loading') return;
    const status = await enqueueReminderTask(() =>
      dispatch(applyExpectedReminders(shouldReplaceAll)),
    ).catch(() => 'failed' as const);
    dispatch(reminderStatusChanged(status));
  };
}

/** Shows the system prompt if a watch is running and the system still allows one. */
export function requestReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectActiveBites(getState()).length === 0) return;
    await Promise.allSettled([services.permissions.requestPermission('notifications')]);
    await dispatch(reconcileReminders());
  };
}
