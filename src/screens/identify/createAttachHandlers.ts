import type { AttachHandlers } from '../../components/identify/AttachButton';
import type { AppNavigation } from '../../Navigation/routes';

/** Returns the callbacks of an AttachButton that open the new or the chosen bite. */
export function createAttachHandlers(navigation: AppNavigation): AttachHandlers {
  return {
    onStaged: (stagedTickId) => navigation.navigate('BiteEditor', { stagedTickId }),
    onAttached: (biteId) => navigation.navigate('BiteDetail', { biteId }),
  };
}
