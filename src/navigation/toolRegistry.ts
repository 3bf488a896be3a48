import Activity from 'lucide-react-native/icons/activity';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Compass from 'lucide-react-native/icons/compass';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Gauge from 'lucide-react-native/icons/gauge';
import Magnet from 'lucide-react-native/icons/magnet';
import Mic from 'lucide-react-native/icons/mic';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type {ComponentType} from 'react';
import type {ToolAppearance} from '../components/tools/ToolCard';

interface Tool<Name extends string> extends ToolAppearance {
  /** The name of the tool's route in the root stack. */
  name: Name;
  /** Requires the screen when the tool first opens, which keeps launch short. */
  getComponent(): ComponentType;
}

/** Infers the union of the route names from the entries. */
function defineTools<Name extends string>(tools: readonly Tool<Name>[]) {
  return tools;
}

/** Every tool, in the order of the hub. The stack has one route for each. */
export const TOOLS = defineTools([
  {
    name: 'Compass',
    title: 'Compass',
    description: 'Heading, altitude',
    icon: Compass,
    accentName: 'teal',
    getComponent: () => require('../screens/CompassScreen').CompassScreen,
  },
  {
    name: 'Level',
    title: 'Level',
    description: 'Flat or on edge',
    icon: Crosshair,
    accentName: 'green',
    getComponent: () => require('../screens/LevelScreen').LevelScreen,
  },
  {
    name: 'MetalDetector',
    title: 'Metal Detector',
    description: 'Studs and screws',
    icon: Magnet,
    accentName: 'red',
    getComponent: () =>
      require('../screens/MetalDetectorScreen').MetalDetectorScreen,
  },
  {
    name: 'GForce',
    title: 'G-Force',
    description: 'Peaks and impacts',
    icon: Gauge,
    accentName: 'amber',
    getComponent: () => require('../screens/GForceScreen').GForceScreen,
  },
  {
    name: 'Gyroscope',
    title: 'Gyroscope',
    description: 'Rotation',
    icon: Rotate3d,
    accentName: 'blue',
    getComponent: () => require('../screens/GyroscopeScreen').GyroscopeScreen,
  },
  {
    name: 'Vibration',
    title: 'Vibration',
    description: 'Frequency, strength',
    icon: Vibrate,
    accentName: 'violet',
    getComponent: () => require('../screens/VibrationScreen').VibrationScreen,
  },
  {
    name: 'SoundMeter',
    title: 'Sound Meter',
    description: 'Loudness, exposure',
    icon: Mic,
    accentName: 'amber',
    getComponent: () => require('../screens/SoundMeterScreen').SoundMeterScreen,
  },
  {
    name: 'AudioAnalysis',
    title: 'Audio Analysis',
    description: 'Spectrum and pitch',
    icon: AudioLines,
    accentName: 'blue',
    getComponent: () =>
      require('../screens/AudioAnalysisScreen').AudioAnalysisScreen,
  },
  {
    name: 'SensorDashboard',
    title: 'Sensor Dashboard',
    description: 'Every sensor, live',
    icon: Activity,
    accentName: 'teal',
    isWide: true,
    getComponent: () =>
      require('../screens/SensorDashboardScreen').SensorDashboardScreen,
  },
]);

export type ToolName = (typeof TOOLS)[number]['name'];
