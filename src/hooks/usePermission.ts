import { startTransition, useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { PermissionKind, PermissionStatus } from '../data/services';
import { useOnResume } from './useOnResume';

interface PermissionState {
  /** Undefined until the first check resolves. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
}

/** Checks again on resume, because the user may have changed it in the system settings. */
export function usePermission(kind: PermissionKind): PermissionState {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  const refreshStatus = useCallback(() => {
    void permissions.checkPermission(kind).then((checkedStatus) =>
      // Android reports a refused permission as requestable, also when it will never ask again.
      setStatus((previous) =>
        previous === 'denied' && checkedStatus === 'requestable' ? previous : checkedStatus,
      ),
    );
  }, [kind, permissions]);
  useEffect(refreshStatus, [refreshStatus]);
  useOnResume(refreshStatus);

  async function requestPermission(): Promise<void> {
    const requestedStatus = await permissions.requestPermission(kind);
    // A grant can replace the whole screen, which must not block input.
    startTransition(() => setStatus(requestedStatus));
  }

  return {
    status,
    requestPermission,
    openSettings: () => permissions.openSettings(),
  };
}
