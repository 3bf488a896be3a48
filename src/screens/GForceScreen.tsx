import {InstrumentArea} from '../components/common/InstrumentArea';
import {StatCard} from '../components/common/StatCard';
import {AxisPlot} from '../components/motion/AxisPlot';
import {GForceDial} from '../components/motion/GForceDial';
import {MotionToolScreen} from '../components/motion/MotionToolScreen';
import {createGForceMeter} from '../domain/motion/gForceMeter';
import {formatNumber} from '../domain/text/formatNumber';

/** An impact lasts a few milliseconds, so it needs the highest rate. */
const SAMPLE_RATE_HZ = 200;
const FIXED_SCALES_G = [0.5, 2, 5, 20];
/** Above the 1 g of a phone at rest, so that noise does not change the scale. */
const MIN_AUTOMATIC_SCALE_G = 2;

function createStat(label: string, valueG: number) {
  return {label, value: formatNumber(valueG, 2), unit: 'g'};
}

export function GForceScreen() {
  return (
    <MotionToolScreen
      title="G-Force"
      kind="accelerometer"
      rateHz={SAMPLE_RATE_HZ}
      createMeter={createGForceMeter}
    >
      {(reading, isPaused) => (
        <>
          <InstrumentArea minSize={200} maxSize={400}>
            {size => <GForceDial size={size} reading={reading} />}
          </InstrumentArea>
          <StatCard
            stats={[
              createStat('Min', reading.minG),
              createStat('Average', reading.averageG),
              createStat('Peak', reading.peakG),
            ]}
          />
          <AxisPlot
            title="Last 5 seconds"
            trace={reading.trace}
            unit="g"
            fractionDigits={2}
            fixedScales={FIXED_SCALES_G}
            minAutomaticScale={MIN_AUTOMATIC_SCALE_G}
            isPaused={isPaused}
          />
        </>
      )}
    </MotionToolScreen>
  );
}
