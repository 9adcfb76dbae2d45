import type { DateTime } from 'luxon';
import { createContext, useContext, type ComponentType, type ReactNode } from 'react';
import type { DataServices } from '../data/services';
import type { CameraViewProps } from './cameraView';
import type { MapViewProps } from './mapView';

export interface StackViewProps {
  /** From the bottom of the stack to the top. */
  routes: { key: string; content: ReactNode; isGestureEnabled: boolean }[];
  /** Reports that a native gesture removed `count` routes, of which `key` was the top one. */
  onDismiss(key: string, count: number): void;
}

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  title: string;
  /** The picker shows the wall-clock fields of `value`, `minimum` and `maximum`. */
  value: DateTime<true>;
  minimum?: DateTime<true>;
  maximum?: DateTime<true>;
  /** Receives `value`, in its own zone, with the chosen date or time. */
  onConfirm(value: DateTime<true>): void;
  onCancel(): void;
}

/** The data layer's services, and the views that a native library draws. */
export interface Services extends DataServices {
  StackView: ComponentType<StackViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Fills its parent. It needs the camera permission. */
  CameraView: ComponentType<CameraViewProps>;
  MapView: ComponentType<MapViewProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext.');
  return services;
}
