export type BiteServices = object;
