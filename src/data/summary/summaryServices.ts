export type SummaryServices = object;
