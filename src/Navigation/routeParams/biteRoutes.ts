import type { CalendarDate } from '../../data/dates/calendarDate';

export type BiteRoutes = {
  Bites: undefined;
  BiteEditor:
    | {
        /** Edits this bite. Without it, the editor logs a new one. */
        biteId?: string;
        /** Starts the new bite with this bite's subject, times and country. */
        copyFromBiteId?: string;
        /** Starts the new bite with a photo and a genus. See `stageIdentifiedTick`. */
        stagedTickId?: string;
      }
    | undefined;
  BiteDetail: { biteId: string };
  BiteDays: { biteId: string };
  BiteDayCheck: { biteId: string; date: CalendarDate };
};
