import type { PermissionKind, Permissions, PermissionStatus } from '../../src/data/services';

const getStorageKey = (kind: PermissionKind): string => `permission/${kind}`;

/** Fixes the answer for `kind`. Scenarios use it to start with a denied permission. */
export function setPreviewPermission(kind: PermissionKind, status: PermissionStatus): void {
  localStorage.setItem(getStorageKey(kind), status);
}

function getStoredStatus(kind: PermissionKind): PermissionStatus {
  return (localStorage.getItem(getStorageKey(kind)) as PermissionStatus | null) ?? 'requestable';
}

async function isDeniedByBrowser(kind: PermissionKind): Promise<boolean> {
  if (kind !== 'location') return false;
  return (await navigator.permissions.query({ name: 'geolocation' })).state === 'denied';
}

/** Grants on request. The browser shows its own prompt when the camera or the position is used. */
export const previewPermissions: Permissions = {
  checkPermission: async (kind) =>
    (await isDeniedByBrowser(kind)) ? 'denied' : getStoredStatus(kind),
  async requestPermission(kind) {
    if ((await previewPermissions.checkPermission(kind)) === 'denied') return 'denied';
    setPreviewPermission(kind, 'granted');
    return 'granted';
  },
  /** Acts as a user who allows everything in the system settings and returns to the app. */
  async openSettings() {
    for (const kind of ['camera', 'location', 'notifications'] as const) {
      setPreviewPermission(kind, 'granted');
    }
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
