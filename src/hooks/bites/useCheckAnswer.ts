import { useState } from 'react';
import type { CheckAnswer } from '../../data/bites/checks';
import { answerCheck } from '../../data/bites/checkThunks';
import type { CalendarDate } from '../../data/dates/calendarDate';
import { useAppDispatch } from '../useStore';

interface CheckAnswerAction {
  /** Resolves to whether the answer was written. */
  submitAnswer(answer: CheckAnswer): Promise<boolean>;
  hasFailed: boolean;
}

/** Unlike `useAsyncAction`, it queues a tap made during a write: it may name another symptom. */
export function useCheckAnswer(biteId: string, date: CalendarDate): CheckAnswerAction {
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  async function submitAnswer(answer: CheckAnswer): Promise<boolean> {
    setHasFailed(false);
    try {
      await dispatch(answerCheck(biteId, date, answer));
      return true;
    } catch {
      setHasFailed(true);
      return false;
    }
  }

  return { submitAnswer, hasFailed };
}
