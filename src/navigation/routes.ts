import type {NavigatorScreenParams} from '@react-navigation/native';

export type TabParamList = {
  Light: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ScreenLight: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
