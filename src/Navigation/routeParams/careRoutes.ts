export type CareRoutes = {
  BiteAftercare: { biteId: string };
  BiteTimeline: { biteId: string };
  BiteSummary: { biteId: string };
  RashGuide: undefined;
};
