import { useRef, useState } from 'react';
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
    const reportId = await dispatch(submitReport(createReport(cell.centre, date, genus)));
    setStep({ name: 'submitted', reportId });
  });

  return {
    step: isLimitReached ? { name: 'limitReached' } : step,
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
    submission,
  };
}
