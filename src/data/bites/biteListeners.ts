import { isAnyOf } from '@reduxjs/toolkit';
import { selectLocale } from '../content/i18n/languageSelectors';
import { appLaunched, appResumed } from '../device/deviceSlice';
import { reconcileReminders, requestReminderPermission } from '../reminders/reminderThunks';
import type { StartListening } from '../store';
import { bitesDeleted, biteLogged, biteSaved } from './bitesSlice';
import { loadBites } from './loadBites';

const isLogChange = isAnyOf(biteSaved, bitesDeleted);

export function addBiteListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: async (_action, { dispatch, extra }) => {
      await Promise.allSettled([
        dispatch(loadBites()),
        extra.services.photoPicker.deleteTemporaryFiles(),
      ]);
      // A force stop on Android clears the alarms, but Notifee still lists them as pending.
      await dispatch(reconcileReminders({ shouldReplaceAll: true }));
    },
  });

  startListening({
    actionCreator: appResumed,
    effect: async (_action, { dispatch, getState }) => {
      const { loadStatus, unreadableBiteIds } = getState().bites;
      if (loadStatus === 'failed' || unreadableBiteIds.length > 0) await dispatch(loadBites());
      await dispatch(reconcileReminders());
    },
  });

  startListening({
    actionCreator: biteLogged,
    effect: async (_action, { dispatch }) => {
      await dispatch(requestReminderPermission());
    },
  });

  startListening({
    predicate: (action, state, previousState) =>
      isLogChange(action) ||
      state.settings.reminderHour !== previousState.settings.reminderHour ||
      selectLocale(state) !== selectLocale(previousState),
    effect: (_action, { dispatch }) => dispatch(reconcileReminders()),
  });
}
