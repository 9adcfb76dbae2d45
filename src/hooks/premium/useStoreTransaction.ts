import { startTransition, useState } from 'react';
import type { ProductKind } from '../../data/entitlement/entitlements';
import {
  purchaseProduct,
  restorePurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../../data/entitlement/entitlementThunks';
import { useAsyncAction } from '../useAsyncAction';
import { useAppDispatch } from '../useStore';

export type TransactionStatus =
  'idle' | 'purchasing' | 'restoring' | PurchaseOutcome | RestoreOutcome;

export interface StoreTransaction {
  status: TransactionStatus;
  startPurchase(kind: ProductKind): void;
  startRestore(): void;
  clearStatus(): void;
}

/** Runs one purchase or restore at a time, and keeps its outcome. */
export function useStoreTransaction(): StoreTransaction {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<TransactionStatus>('idle');
  const transaction = useAsyncAction(async (kind?: ProductKind) => {
    // As transitions, these render together with the change of access that they cause.
    startTransition(() => setStatus(kind ? 'purchasing' : 'restoring'));
    const outcome = kind
      ? await dispatch(purchaseProduct(kind))
      : await dispatch(restorePurchases());
    startTransition(() => setStatus(outcome));
  });
  return {
    status,
    startPurchase: (kind) => void transaction.run(kind),
    startRestore: () => void transaction.run(),
    clearStatus: () => setStatus('idle'),
  };
}
