import { nativeCameraViews } from './nativeCameraViews';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeMapViews } from './nativeMapViews';
import { NativeStackView } from './NativeStackView';

export const nativeViews = {
  StackView: NativeStackView,
  DateTimePicker: NativeDateTimePicker,
  ...nativeCameraViews,
  ...nativeMapViews,
};
