import type {LucideIcon} from 'lucide-react-native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Music from 'lucide-react-native/icons/music';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';
import type {ComponentType} from 'react';
import type {AccentName} from '../theme/themes';
import type {TabParamList} from './routes';

interface Tab {
  name: keyof TabParamList;
  icon: LucideIcon;
  accentName: AccentName;
  /** Requires the screen when its tab first opens, which keeps launch short. */
  getComponent(): ComponentType;
}

export const TABS: readonly Tab[] = [
  {
    name: 'Light',
    icon: Flashlight,
    accentName: 'amber',
    getComponent: () => require('../screens/LightScreen').LightScreen,
  },
  {
    name: 'Concert',
    icon: Music,
    accentName: 'violet',
    getComponent: () => require('../screens/ConcertScreen').ConcertScreen,
  },
  {
    name: 'Emergency',
    icon: Siren,
    accentName: 'red',
    getComponent: () => require('../screens/EmergencyScreen').EmergencyScreen,
  },
  {
    name: 'Tools',
    icon: LayoutGrid,
    accentName: 'teal',
    getComponent: () => require('../screens/ToolsScreen').ToolsScreen,
  },
  {
    name: 'Settings',
    icon: Settings,
    accentName: 'amber',
    getComponent: () => require('../screens/SettingsScreen').SettingsScreen,
  },
];
