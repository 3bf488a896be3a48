import Activity from 'lucide-react-native/icons/activity';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import type {Banner} from '../../domain/concert/banner';

export const EFFECT_OPTIONS = [
  {value: 'none', label: 'None', icon: Ban},
  {value: 'pulse', label: 'Pulse', icon: Activity},
  {value: 'sparkle', label: 'Sparkle', icon: Sparkles},
  {value: 'wave', label: 'Wave', icon: WavesHorizontal},
] as const;

export const COLOR_MODE_OPTIONS = [
  {value: 'solid', label: 'Solid'},
  {value: 'gradient', label: 'Gradient'},
  {value: 'rainbow', label: 'Rainbow'},
] as const;

export const DIRECTION_OPTIONS = [
  {value: 'left', label: 'Left', icon: ArrowLeft},
  {value: 'right', label: 'Right', icon: ArrowRight},
  {value: 'up', label: 'Up', icon: ArrowUp},
  {value: 'down', label: 'Down', icon: ArrowDown},
] as const;

/** Returns a summary such as "Rainbow · Pulse · Beat sync". */
export function describeBanner(banner: Banner): string {
  return [
    COLOR_MODE_OPTIONS.find(({value}) => value === banner.colorMode)?.label,
    banner.effect !== 'none' &&
      EFFECT_OPTIONS.find(({value}) => value === banner.effect)?.label,
    banner.beatSync && 'Beat sync',
    banner.isStatic && 'Still',
    banner.isMirrored && 'Mirrored',
  ]
    .filter(Boolean)
    .join(' · ');
}
