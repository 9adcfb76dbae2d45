import { createSelector } from '@reduxjs/toolkit';
import { selectLocaleTags } from '../../device/deviceSlice';
import type { RootState } from '../../store';
import { resolveLanguage, resolveLocale } from './resolveLanguage';

export const selectLanguage = createSelector(
  [(state: RootState) => state.settings.language, selectLocaleTags],
  (chosenLanguage, localeTags) => chosenLanguage ?? resolveLanguage(localeTags),
);

export const selectLocale = createSelector([selectLanguage, selectLocaleTags], resolveLocale);
