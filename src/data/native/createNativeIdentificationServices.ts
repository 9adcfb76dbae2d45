import type { IdentificationServices } from '../identification/identificationServices';

export function createNativeIdentificationServices(): IdentificationServices {
  return {};
}
