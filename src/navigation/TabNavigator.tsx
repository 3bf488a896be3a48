import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {createAccentLayout} from './createAccentLayout';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';
import {TABS} from './tabs';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(({name, accentName, getComponent}) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          layout={createAccentLayout(accentName)}
        />
      ))}
    </Tab.Navigator>
  );
}
