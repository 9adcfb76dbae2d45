import type { DateTime } from 'luxon';
import { z } from 'zod';

const OFFLINE_GRACE_DAYS = 7;
const OFFLINE_GRACE_MILLISECONDS = OFFLINE_GRACE_DAYS * 24 * 60 * 60 * 1000;

export const entitlementSchema = z.object({
  active: z.boolean(),
  kind: z.enum(['trial', 'monthly', 'lifetime', 'none']),
  /** When the store last answered, in epoch milliseconds. */
  checkedAt: z.number(),
  /** The last clock reading, in epoch milliseconds. It reveals a clock that was set back. */
  observedAt: z.number(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type EntitlementKind = Entitlement['kind'];

export function createEntitlement(kind: EntitlementKind, now: DateTime): Entitlement {
  return { active: kind !== 'none', kind, checkedAt: now.toMillis(), observedAt: now.toMillis() };
}

/**
 * Records a clock reading. If the clock was set back, `checkedAt` moves back by the same amount,
 * so that the age of the check never decreases.
 */
export function observeClock(entitlement: Entitlement, now: DateTime): Entitlement {
  const rollback = Math.max(0, entitlement.observedAt - now.toMillis());
  return {
    ...entitlement,
    checkedAt: entitlement.checkedAt - rollback,
    observedAt: now.toMillis(),
  };
}

/** A lifetime purchase needs no further check. Other kinds need one within the grace period. */
export function isEntitled(entitlement: Entitlement, now: DateTime): boolean {
  if (!entitlement.active) return false;
  if (entitlement.kind === 'lifetime') return true;
  const { checkedAt, observedAt } = observeClock(entitlement, now);
  return observedAt - checkedAt < OFFLINE_GRACE_MILLISECONDS;
}
