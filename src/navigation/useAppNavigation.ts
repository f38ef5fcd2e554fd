import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParamList } from './RootStack';

type AppNavigation = NativeStackNavigationProp<RootStackParamList>;

/** The navigation object, typed with every screen's name and parameters. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
