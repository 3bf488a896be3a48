import Ear from 'lucide-react-native/icons/ear';
import Mic from 'lucide-react-native/icons/mic';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ComponentProps} from 'react';
import {formatExposure} from '../../domain/audio/noiseExposure';
import type {SoundReading} from '../../domain/audio/soundMeter';
import {DAY_MS} from '../../domain/time';
import {Callout} from '../common/Callout';

function describeExposure(safeExposureMs: number | null): string {
  if (safeExposureMs === null) {
    return 'Too loud for the microphone.';
  }
  return safeExposureMs > DAY_MS
    ? 'Mostly bass, which harms less.'
    : `Safe time: ${formatExposure(safeExposureMs)} a day.`;
}

/** Every message has two short lines, so the layout holds when the band changes. */
function describeBand({
  band,
  safeExposureMs,
}: SoundReading): ComponentProps<typeof Callout> {
  switch (band) {
    case null:
      return {
        icon: Mic,
        accentName: 'teal',
        title: 'Listening',
        message: 'Point the phone at the sound.\nKeep the microphone clear.',
      };
    case 'safe':
      return {
        icon: Ear,
        accentName: 'green',
        title: 'Safe for your hearing',
        message: 'No louder than lively talk.\nFine to hear all day.',
      };
    case 'loud':
      return {
        icon: Volume2,
        accentName: 'yellow',
        title: 'Loud',
        message: 'About as loud as a busy road.\nTake breaks over a long day.',
      };
    case 'harmful':
      return {
        icon: TriangleAlert,
        accentName: 'orange',
        title: 'Loud enough to harm hearing',
        message: `${describeExposure(safeExposureMs)}\nFrom 85 dB, wear earplugs.`,
      };
    case 'dangerous':
      return {
        icon: OctagonAlert,
        accentName: 'red',
        title: 'Dangerously loud',
        message: `${describeExposure(safeExposureMs)}\nMove away or protect your ears.`,
      };
  }
}

export function ExposureCallout({reading}: {reading: SoundReading}) {
  const callout = describeBand(reading);
  const isWarning = reading.band === 'harmful' || reading.band === 'dangerous';

  return <Callout {...callout} isAnnounced={isWarning} />;
}
