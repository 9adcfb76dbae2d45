import { appLaunched } from '../device/deviceSlice';
import type { StartListening } from '../store';

export function addSummaryListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appLaunched,
    effect: (_action, { extra }) => extra.services.sharing.removeTemporaryFiles(),
  });
}
