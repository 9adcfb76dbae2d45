export type SightingServices = object;
