import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { selectAccess } from '../data/entitlement/entitlementSlice';
import { useStoreTransaction } from '../hooks/premium/useStoreTransaction';
import { useAppSelector } from '../hooks/useStore';
import { AccessCheckScreen } from '../screens/paywall/AccessCheckScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { RestoredSheet } from '../screens/paywall/RestoredSheet';

/** Shows the paywall in place of a premium screen. */
export function PremiumGate({ children }: { children: ReactNode }): ReactElement {
  // A purchase replaces the screen of every open tab, which must not block input.
  const access = useDeferredValue(useAppSelector(selectAccess));
  // The transaction outlives the paywall, which a successful restore unmounts.
  const transaction = useStoreTransaction();
  return (
    <>
      {access === 'granted' && children}
      {access === 'undecided' && <AccessCheckScreen />}
      {access === 'denied' && <PaywallScreen transaction={transaction} />}
      <RestoredSheet
        isVisible={transaction.status === 'restored'}
        onClose={transaction.clearStatus}
      />
    </>
  );
}
