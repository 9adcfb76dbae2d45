import { useDeferredValue, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { CalendarDate } from '../../data/dates/calendarDate';
import { selectToday } from '../../data/device/deviceSlice';
import { requestPosition, type PositionResult } from '../../data/device/requestPosition';
import type { Genus } from '../../data/sightings/contract/genera';
import { snapToCell, type GridCell } from '../../data/sightings/contract/grid';
import { countRemainingReports } from '../../data/sightings/reports/reportQueue';
import { createReport, isReportDateValid } from '../../data/sightings/reports/reportRules';
import { submitReport } from '../../data/sightings/reports/reportThunks';
import { selectReportQueue } from '../../data/sightings/sightingsSlice';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useAppDispatch, useAppSelector } from '../useStore';

export type ReportStep =
  | { name: 'details' }
  | { name: 'area'; locationStatus?: PositionResult['status'] }
  | { name: 'submitted'; reportId: string }
  | { name: 'limitReached' };

export interface ReportDraft {
  step: ReportStep;
  date: CalendarDate;
  isDateValid: boolean;
  genus?: Genus;
  cell?: GridCell;
  isLocating: boolean;
  setDate(date: CalendarDate): void;
  setGenus(genus?: Genus): void;
  setCell(cell: GridCell): void;
  /** Also abandons a location request that is under way. */
  showStep(step: ReportStep): void;
  /** Asks for the position, keeps only its cell, and shows the area step whatever the result. */
  locate(): Promise<void>;
  submission: AsyncAction<[]>;
}

export function useReportDraft(): ReportDraft {
  const dispatch = useAppDispatch();
  const services = useServices();
  const today = useAppSelector(selectToday);
  const [step, setStep] = useState<ReportStep>({ name: 'details' });
  const isLimitReached = useAppSelector(
    (state) =>
      step.name === 'details' && countRemainingReports(selectReportQueue(state), today) <= 0,
  );
  const [chosenDate, setDate] = useState<CalendarDate>();
  const [genus, setGenus] = useState<Genus>();
  const [cell, setCell] = useState<GridCell>();
  const [isLocating, setIsLocating] = useState(false);
  const [reportId, setReportId] = useState<string>();
  // Unmounting the map is slow, so the button's spinner stays until the outcome has been rendered.
  const shownReportId = useDeferredValue(reportId);
  const locationRequestId = useRef(0);
  const date = chosenDate ?? today;

  function showStep(nextStep: ReportStep): void {
    locationRequestId.current++;
    setIsLocating(false);
    setStep(nextStep);
  }

  async function locate(): Promise<void> {
    const requestId = ++locationRequestId.current;
    setIsLocating(true);
    const result = await requestPosition(services);
    if (requestId !== locationRequestId.current) return;
    if (result.status === 'found') setCell(snapToCell(result.position));
    showStep({ name: 'area', locationStatus: result.status });
  }

  const submission = useAsyncAction(async () => {
    if (!cell) return;
    setReportId(await dispatch(submitReport(createReport(cell.centre, date, genus))));
  });

  function getShownStep(): ReportStep {
    if (shownReportId) return { name: 'submitted', reportId: shownReportId };
    return isLimitReached ? { name: 'limitReached' } : step;
  }

  return {
    step: getShownStep(),
    date,
    isDateValid: isReportDateValid(date, today),
    genus,
    cell,
    isLocating,
    setDate,
    setGenus,
    setCell,
    showStep,
    locate,
    submission: { ...submission, isPending: submission.isPending || reportId !== undefined },
  };
}
