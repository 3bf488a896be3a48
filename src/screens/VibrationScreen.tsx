import {StatCard} from '../components/common/StatCard';
import {AxisPlot} from '../components/motion/AxisPlot';
import {FrequencyReadout} from '../components/motion/FrequencyReadout';
import {MotionToolScreen} from '../components/motion/MotionToolScreen';
import {SpectrumCard} from '../components/motion/SpectrumCard';
import {createVibrationMeter} from '../domain/motion/vibrationMeter';
import {formatNumber} from '../domain/text/formatNumber';

/** The highest rate gives the widest range of frequencies. */
const SAMPLE_RATE_HZ = 200;
const FIXED_SCALES_MPS2 = [0.1, 0.5, 2, 10];

function createStat(label: string, valueMps2: number | undefined) {
  return {label, value: formatNumber(valueMps2 ?? null, 2), unit: 'm/s²'};
}

export function VibrationScreen() {
  return (
    <MotionToolScreen
      title="Vibration"
      kind="accelerometer"
      rateHz={SAMPLE_RATE_HZ}
      createMeter={createVibrationMeter}
    >
      {({analysis, trace}, isPaused) => (
        <>
          <FrequencyReadout spectrum={analysis?.spectrum} />
          <StatCard
            stats={[
              createStat('RMS', analysis?.rmsMps2),
              createStat('Peak', analysis?.peakMps2),
            ]}
          />
          <AxisPlot
            title="Last half second"
            trace={trace}
            unit="m/s²"
            fractionDigits={2}
            fixedScales={FIXED_SCALES_MPS2}
            isPaused={isPaused}
          />
          <SpectrumCard spectrum={analysis?.spectrum} />
        </>
      )}
    </MotionToolScreen>
  );
}
