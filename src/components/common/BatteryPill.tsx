import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useStores} from '../../hooks/useStores';
import {Pill} from './Pill';

const LOW_ICON_MAX_PERCENT = 20;
const MEDIUM_ICON_MAX_PERCENT = 80;

function getLevelIcon(levelPercent: number) {
  if (levelPercent <= LOW_ICON_MAX_PERCENT) {
    return BatteryLow;
  }
  return levelPercent <= MEDIUM_ICON_MAX_PERCENT ? BatteryMedium : BatteryFull;
}

/** Shows the battery level and charging state; nothing if the level is unknown. */
export function BatteryPill() {
  const {levelPercent, isCharging} = useStore(useStores().battery);
  if (levelPercent === null) {
    return null;
  }

  return (
    <View
      accessible
      aria-label={`Battery ${levelPercent}%, ${isCharging ? 'charging' : 'not charging'}`}
    >
      <Pill
        label={`${levelPercent}%${isCharging ? ' · Charging' : ''}`}
        icon={isCharging ? BatteryCharging : getLevelIcon(levelPercent)}
        isHighlighted={!isCharging && levelPercent <= LOW_ICON_MAX_PERCENT}
        accentName="red"
      />
    </View>
  );
}
