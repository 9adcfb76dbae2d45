import type { BiteServices } from '../bites/biteServices';

export function createNativeBiteServices(): BiteServices {
  return {};
}
