import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reconcileReminders } from '../../data/reminders/reminderThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePermission } from '../../hooks/usePermission';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { Button } from '../Button';
import { Notice } from '../Notice';

function RemindersOffNotice(): ReactElement {
  const { t } = useTranslation(['bites', 'common']);
  const dispatch = useAppDispatch();
  const { status, requestPermission, openSettings } = usePermission('notifications');
  const enable = useAsyncAction(async () => {
    await (status === 'denied' ? openSettings() : requestPermission());
    await dispatch(reconcileReminders());
  });
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('reminders.offTitle')}
      message={t('reminders.offMessage')}
    >
      <Button
        variant="surface"
        isCompact
        label={status === 'denied' ? t('common:actions.openSettings') : t('reminders.turnOn')}
        onPress={enable.run}
      />
    </Notice>
  );
}

/** Appears when the reminders of a running watch will not arrive. */
export function ReminderNotice(): ReactElement | null {
  const { t } = useTranslation(['bites', 'common']);
  const dispatch = useAppDispatch();
  const reminderStatus = useAppSelector((state) => state.bites.reminderStatus);
  if (reminderStatus === 'scheduled') return null;
  if (reminderStatus === 'notPermitted') return <RemindersOffNotice />;
  return (
    <Notice tone="warning" icon="bell-alert-outline" message={t('reminders.failed')}>
      <Button
        variant="surface"
        isCompact
        label={t('common:actions.retry')}
        onPress={() => dispatch(reconcileReminders())}
      />
    </Notice>
  );
}
