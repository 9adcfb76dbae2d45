import { z } from 'zod';
import { defineSingletonRecord } from '../storage/singletonRecord';
import { entitlementSchema } from './entitlement';

export const ENTITLEMENT_KEY = 'entitlement';

export const entitlementRecord = defineSingletonRecord(
  ENTITLEMENT_KEY,
  z.object({ schemaVersion: z.literal(1), entitlement: entitlementSchema.nullable() }),
  { schemaVersion: 1, entitlement: null },
);
