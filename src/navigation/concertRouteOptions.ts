import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {fixedColors} from '../theme/tokens';

export const CONCERT_DISPLAY_OPTIONS: NativeStackNavigationOptions = {
  orientation: 'landscape',
  animation: 'fade',
  // A hand that grips the edge of a raised phone must not close the banner.
  gestureEnabled: false,
  contentStyle: {backgroundColor: fixedColors.black},
  statusBarHidden: true,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
};
