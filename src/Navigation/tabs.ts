import type { IconName } from '../components/Icon';
import type { TabRootName } from './routes';

export const tabs: { rootName: TabRootName; icon: IconName }[] = [
  { rootName: 'Guide', icon: 'leaf' },
  { rootName: 'Diseases', icon: 'book-open-variant-outline' },
  { rootName: 'Map', icon: 'map-outline' },
  { rootName: 'Bites', icon: 'bandage' },
  { rootName: 'Identify', icon: 'magnify-scan' },
];
