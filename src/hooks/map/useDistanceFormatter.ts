import { useTranslation } from 'react-i18next';
import { selectUsesMetricSystem } from '../../data/device/deviceSlice';
import { getMetresPerUnit } from '../../data/sightings/map/scaleBar';
import { useAppSelector } from '../useStore';

/** Returns a function that writes metres in the user's unit, to two significant digits. */
export function useDistanceFormatter(): (metres: number) => string {
  const { t } = useTranslation('map');
  const usesMetricSystem = useAppSelector(selectUsesMetricSystem);
  return (metres) => {
    const distance = Number((metres / getMetresPerUnit(usesMetricSystem)).toPrecision(2));
    return t(usesMetricSystem ? 'kilometres' : 'miles', { distance });
  };
}
