import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {createBeatFlasher} from '../domain/audio/beat/beatFlasher';
import {FLASH_DURATION_MS} from '../domain/audio/beat/flashLimiter';
import {stabilizeTempoBpm} from '../domain/audio/beat/stabilizeTempo';
import {useIsScreenActive} from './useIsScreenActive';
import {useMicStream, type MicStream} from './useMicStream';
import {useStores} from './useStores';

interface BeatSync {
  mic: MicStream;
  /** An integer while locked on to a beat, and null while listening. */
  tempoBpm: number | null;
}

interface BeatSyncOptions {
  isEnabled: boolean;
  /** From 0, which follows only a clear beat, to 1, which follows a faint one. */
  sensitivity: number;
  continuesWhenUnfocused?: boolean;
  /** The beat is audible `delayMs` after this call. */
  onBeat?(delayMs: number): void;
}

/**
 * Follows the music at the microphone. Each beat calls `onBeat` and, during a
 * beat-driven light session, flashes the LED. A beat causes no render.
 */
export function useBeatSync({
  isEnabled,
  sensitivity,
  continuesWhenUnfocused = false,
  onBeat,
}: BeatSyncOptions): BeatSync {
  const {services, lightOutput} = useStores();
  const isScreenActive = useIsScreenActive();
  const flasherRef = useRef<ReturnType<typeof createBeatFlasher>>(null);
  const [tempoBpm, setTempoBpm] = useState<number | null>(null);

  const mic = useMicStream({
    isEnabled,
    continuesWhenUnfocused,
    onSamples(samples) {
      const flasher = flasherRef.current;
      if (flasher === null) {
        return;
      }
      flasher.setSensitivity(sensitivity);
      flasher.addSamples(samples);
      const nextTempoBpm = stabilizeTempoBpm(tempoBpm, flasher.getTempoBpm());
      if (nextTempoBpm !== tempoBpm) {
        setTempoBpm(nextTempoBpm);
      }
    },
  });

  const handleFlash = useEffectEvent((delayMs: number) => {
    lightOutput.flashLed(delayMs, FLASH_DURATION_MS);
    onBeat?.(delayMs);
  });

  // A gap in the audio invalidates the beat's phase, so each run starts afresh.
  const isRunning =
    isEnabled &&
    mic.status === 'available' &&
    (continuesWhenUnfocused || isScreenActive);
  useEffect(() => {
    if (!isRunning) {
      return;
    }
    flasherRef.current = createBeatFlasher({
      mic: services.mic,
      getTimeMs: () => performance.now(),
      onFlash: delayMs => handleFlash(delayMs),
    });
    return () => {
      flasherRef.current = null;
      setTempoBpm(null);
    };
  }, [isRunning, services.mic]);

  return {mic, tempoBpm};
}
