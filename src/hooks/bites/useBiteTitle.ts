import { useTranslation } from 'react-i18next';
import type { Bite } from '../../data/bites/bite';
import { describeBite } from '../../data/bites/describeBite';

export function useBiteTitle(bite: Bite): string {
  return describeBite(useTranslation('bites').t, bite);
}
