import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMusicStrobe} from '../../hooks/useMusicStrobe';
import {useSetting} from '../../hooks/useSetting';
import {PercentSlider} from '../common/PercentSlider';
import {SliderScale} from './SliderScale';
import {StrobeHeader} from './StrobeHeader';
import {StrobeMicProblem} from './StrobeMicProblem';
import {StrobeTempo} from './StrobeTempo';

/** The height of the rate's waveform, slider and scale, so switching moves nothing. */
const BODY_HEIGHT = 104;

/** Runs the music strobe. The Light tab stays mounted behind the other tabs. */
export function StrobeMusicControls({actions}: {actions: ReactNode}) {
  const [sensitivity, setSensitivity] = useSetting('strobeSensitivity');
  const {isRunning, mic, tempoBpm} = useMusicStrobe(sensitivity);

  return (
    <>
      <StrobeHeader actions={actions}>
        <StrobeTempo
          isListening={isRunning && mic.status === 'available'}
          tempoBpm={tempoBpm}
        />
      </StrobeHeader>
      <View style={styles.body}>
        {mic.status === 'available' ? (
          <>
            <PercentSlider
              label="Sensitivity"
              value={sensitivity}
              onChange={setSensitivity}
            />
            <SliderScale minLabel="Clear beats" maxLabel="Faint beats" />
          </>
        ) : (
          <StrobeMicProblem problem={mic.status} onRecover={mic.recover} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: {minHeight: BODY_HEIGHT, justifyContent: 'flex-end'},
});
