import { View } from 'react-native';

/** Tests answer it with `pickDateTime`. It ignores its limits, so that tests can exceed them. */
export function FakeDateTimePicker({ isVisible, value, onConfirm }) {
  if (!isVisible) return null;
  return <View testID="date-time-picker" onPick={(fields) => onConfirm(value.set(fields))} />;
}
