import type { DataServices, Position } from '../services';

export const POSITION_TIMEOUT_MS = 15_000;

export type PositionResult =
  { status: 'found'; position: Position } | { status: 'denied' } | { status: 'unavailable' };

/** Asks for the location permission if needed, then for one coarse position. It always resolves. */
export async function requestPosition({
  permissions,
  location,
}: Pick<DataServices, 'permissions' | 'location'>): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if ((await permissions.requestPermission('location')) === 'denied') return { status: 'denied' };
    const timeout = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(reject, POSITION_TIMEOUT_MS);
    });
    const position = await Promise.race([location.getCoarsePosition(), timeout]);
    return { status: 'found', position };
  } catch {
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
