import type { CalendarDate } from '../dates/calendarDate';
import { selectToday } from '../device/deviceSlice';
import type { AppThunk } from '../store';
import { selectActiveBites } from './biteSelectors';
import { commitBite, enqueueBiteTask, requireBite } from './biteTransactions';
import {
  applyAnswer,
  applySharedAnswer,
  completeCheck,
  filterSiblings,
  type CheckAnswer,
} from './checks';
import { getCurrentCheckDate, isInWatch } from './watch';

/** Writes the answer to the bite, and its general part to the subject's other running watches. */
export function answerCheck(
  biteId: string,
  date: CalendarDate,
  answer: CheckAnswer,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) =>
    enqueueBiteTask(async () => {
      const now = services.clock.getNow();
      const bite = requireBite(getState(), biteId);
      const siblings = filterSiblings(bite, selectActiveBites(getState()));
      for (const sibling of siblings.filter((other) => isInWatch(other, date))) {
        await dispatch(commitBite(applySharedAnswer(sibling, date, answer, now)));
      }
      // Written last, so that the answer shows as saved only when every bite has it.
      await dispatch(commitBite(applyAnswer(bite, date, answer, now)));
    });
}

/** Answers today's check of each bite with "no symptoms", but removes no recorded symptom. */
export function completeTodaysChecks(biteIds: string[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) =>
    enqueueBiteTask(async () => {
      for (const biteId of biteIds) {
        const bite = requireBite(getState(), biteId);
        const date = getCurrentCheckDate(bite, selectToday(getState()));
        await dispatch(commitBite(completeCheck(bite, date, services.clock.getNow())));
      }
    });
}
