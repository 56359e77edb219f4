import { Animated, Easing, Platform } from 'react-native';

export const NATIVE_DRIVER = Platform.OS === 'ios' || Platform.OS === 'android';

/** Eases a value to `toValue` without overshoot. A duration of 0 jumps. */
export function glide(
  value: Animated.Value,
  toValue: number,
  duration: number,
): void {
  const easing = Easing.out(Easing.cubic);
  Animated.timing(value, {
    toValue,
    duration,
    easing,
    useNativeDriver: NATIVE_DRIVER,
  }).start();
}
