import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { AppRoutes } from './routes';

export const AppStack = createNativeStackNavigator<AppRoutes>();

/**
 * For a route that renders a `Sheet`. iOS presents every route above a modal one as a modal too,
 * so close a sheet before opening a full screen.
 */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};
