import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParamList } from '../types/navigation';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * Screens draw their own headers. None may use a modal `presentation`, which
 * iOS would show above the lock.
 */
export const STACK_SCREEN_OPTIONS = { headerShown: false };
