export type IdentificationServices = object;
