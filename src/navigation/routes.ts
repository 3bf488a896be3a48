import type {NavigatorScreenParams} from '@react-navigation/native';

export type TabParamList = {
  Light: undefined;
  Emergency: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ScreenLight: undefined;
  Licenses: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
