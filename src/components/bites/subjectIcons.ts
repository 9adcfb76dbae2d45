import type { Subject } from '../../data/bites/bite';
import type { IconName } from '../Icon';

export const SUBJECT_ICONS: Record<Subject['kind'], IconName> = {
  self: 'account-outline',
  person: 'account-heart-outline',
  pet: 'paw',
};
