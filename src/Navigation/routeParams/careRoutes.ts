import type { CalendarDate } from '../../data/dates/calendarDate';

export type CareRoutes = {
  /** `isNew` confirms that the bite has just been saved. */
  BiteAftercare: { biteId: string; isNew?: boolean };
  BiteTimeline: { biteId: string };
  /** Edits `observationId`. Without it, adds an observation on `date`, by default today. */
  ObservationEditor: { biteId: string; observationId?: string; date?: CalendarDate };
  BiteSummary: { biteId: string };
  RashGuide: undefined;
};
