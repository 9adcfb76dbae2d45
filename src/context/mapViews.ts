export type MapViews = object;
