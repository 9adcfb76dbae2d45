import { selectLocale } from '../content/i18n/languageSelectors';
import type { StartListening } from '../store';

export function addSettingsListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.device.isLaunched && selectLocale(state) !== selectLocale(previousState),
    effect: async (_action, { extra, getState }) => {
      await extra.i18n.changeLanguage(selectLocale(getState()));
    },
  });
}
