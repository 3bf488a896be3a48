import type {NavigatorScreenParams} from '@react-navigation/native';
import type {ToolName} from './toolRegistry';

export type TabParamList = {
  Light: undefined;
  Emergency: undefined;
  Tools: undefined;
  Settings: undefined;
};

export type RootStackParamList = Record<ToolName, undefined> & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ScreenLight: undefined;
  Licenses: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
