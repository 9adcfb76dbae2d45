import type { AppThunk } from '../store';

export function loadCachedEntitlement(): AppThunk<Promise<void>> {
  return async () => {};
}
