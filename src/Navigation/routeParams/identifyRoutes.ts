export type IdentifyRoutes = {
  Identify: undefined;
};
