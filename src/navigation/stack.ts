import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams } from './route-params';

export const Stack = createNativeStackNavigator<StackParams>();

/** Screens draw their own headers. */
export const NO_HEADER = { headerShown: false };
