import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes } from '../types/routes';

type Stack = NativeStackNavigationProp<StackRoutes>;

/** Typed navigation, from a tab or from any screen above the tabs. */
export function useStack(): Stack {
  return useNavigation<Stack>();
}
