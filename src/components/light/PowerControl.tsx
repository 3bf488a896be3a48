import {useLayoutEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {MINUTE_MS} from '../../domain/time';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {useRemainingMs} from '../../hooks/useRemainingMs';
import {useStores} from '../../hooks/useStores';
import {spacing} from '../../theme/tokens';
import {LightStatus} from './LightStatus';
import {PowerButton} from './PowerButton';
import {RING_TICK_COUNT, TimerRing} from './TimerRing';

const MIN_AREA_HEIGHT = 152;
const MAX_RING_SIZE = 252;
const BUTTON_TO_RING_RATIO = 0.78;

/** In a lower area the status takes one line, which leaves more for the button. */
const TWO_LINE_MIN_AREA_HEIGHT = 250;
const TWO_LINE_STATUS_HEIGHT = 64;
const ONE_LINE_STATUS_HEIGHT = 32;

interface PowerControlProps {
  isOn: boolean;
  onPress(): void;
  /** Receives the button's vertical centre within the screen's content. */
  onCenterChange(centerY: number): void;
}

/** The power button inside its timer ring, above the light's status. */
export function PowerControl({
  isOn,
  onPress,
  onCenterChange,
}: PowerControlProps) {
  const countdown = useStore(useStores().light, state => state.countdown);
  const remainingMs = useRemainingMs();
  const remainingFraction =
    countdown === null || remainingMs === null
      ? 1
      : remainingMs / (countdown.durationMin * MINUTE_MS);
  const litTickCount = isOn
    ? Math.ceil(remainingFraction * RING_TICK_COUNT)
    : 0;

  const [{height}, handleLayout] = useMeasuredSize({
    width: MAX_RING_SIZE,
    height: MAX_RING_SIZE + TWO_LINE_STATUS_HEIGHT,
  });
  const hasTwoLines = height >= TWO_LINE_MIN_AREA_HEIGHT;
  const ringAreaHeight =
    height - (hasTwoLines ? TWO_LINE_STATUS_HEIGHT : ONE_LINE_STATUS_HEIGHT);
  const ringSize = Math.floor(Math.min(ringAreaHeight, MAX_RING_SIZE));

  useLayoutEffect(
    () => onCenterChange(ringAreaHeight / 2),
    [onCenterChange, ringAreaHeight],
  );

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <View style={[styles.centered, {width: ringSize, height: ringSize}]}>
          <TimerRing size={ringSize} litTickCount={litTickCount} />
          <PowerButton
            size={Math.round(ringSize * BUTTON_TO_RING_RATIO)}
            isOn={isOn}
            onPress={onPress}
          />
        </View>
        <View style={hasTwoLines ? styles.twoLineStatus : styles.oneLineStatus}>
          <LightStatus remainingMs={remainingMs} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flexGrow: 1, flexBasis: MIN_AREA_HEIGHT},
  centered: {alignItems: 'center', justifyContent: 'center'},
  twoLineStatus: {
    minHeight: TWO_LINE_STATUS_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  oneLineStatus: {
    minHeight: ONE_LINE_STATUS_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingTop: 6,
  },
});
