import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {useStore} from 'zustand';
import {MINUTE_MS} from '../../domain/time';
import {useRemainingMs} from '../../hooks/useRemainingMs';
import {useStores} from '../../hooks/useStores';
import {InstrumentArea} from '../common/InstrumentArea';
import {LightStatus} from './LightStatus';
import {PowerButton} from './PowerButton';
import {RING_TICK_COUNT, TimerRing} from './TimerRing';

const MIN_RING_SIZE = 132;
const MAX_RING_SIZE = 252;
const STATUS_HEIGHT = 64;
const BUTTON_TO_RING_RATIO = 0.78;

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

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    onCenterChange((layout.height - STATUS_HEIGHT) / 2);
  }

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <InstrumentArea
        minSize={MIN_RING_SIZE + STATUS_HEIGHT}
        maxSize={MAX_RING_SIZE + STATUS_HEIGHT}
      >
        {size => {
          const ringSize = size - STATUS_HEIGHT;
          return (
            <>
              <View style={[styles.ring, {width: ringSize, height: ringSize}]}>
                <TimerRing size={ringSize} litTickCount={litTickCount} />
                <PowerButton
                  size={Math.round(ringSize * BUTTON_TO_RING_RATIO)}
                  isOn={isOn}
                  onPress={onPress}
                />
              </View>
              <View style={styles.status}>
                <LightStatus remainingMs={remainingMs} />
              </View>
            </>
          );
        }}
      </InstrumentArea>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flexGrow: 1},
  ring: {alignItems: 'center', justifyContent: 'center'},
  status: {
    height: STATUS_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
