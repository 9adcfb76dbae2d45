import { NativeCameraView } from './NativeCameraView';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMapView } from './NativeMapView';
import { NativeStackView } from './NativeStackView';

export const nativeViews = {
  CameraView: NativeCameraView,
  DateTimePicker: NativeDateTimePicker,
  MapView: NativeMapView,
  StackView: NativeStackView,
};
