export type BiteRoutes = {
  Bites: undefined;
  BiteEditor: { biteId?: string } | undefined;
  BiteDetail: { biteId: string };
};
