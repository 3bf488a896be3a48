import type {NavigatorScreenParams} from '@react-navigation/native';
import type {ToolName} from './toolRegistry';

export type TabParamList = {
  Light: undefined;
  Concert: undefined;
  Emergency: undefined;
  Tools: undefined;
  Settings: undefined;
};

export type RootStackParamList = Record<ToolName, undefined> & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ScreenLight: undefined;
  ConcertDisplay: {isPreview: boolean};
  Favourites: undefined;
  Licenses: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
