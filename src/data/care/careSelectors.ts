import { selectUsesMetricSystem } from '../device/deviceSlice';
import type { RootState } from '../store';
import type { WidthUnit } from './width';

export function selectWidthUnit(state: RootState): WidthUnit {
  return state.settings.widthUnit ?? (selectUsesMetricSystem(state) ? 'centimetres' : 'inches');
}
