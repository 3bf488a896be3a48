import {InstrumentArea} from '../components/common/InstrumentArea';
import {StatCard} from '../components/common/StatCard';
import {Text} from '../components/common/Text';
import {AXES} from '../components/motion/axes';
import {AxisPlot} from '../components/motion/AxisPlot';
import {MotionToolScreen} from '../components/motion/MotionToolScreen';
import {RotationDial} from '../components/motion/RotationDial';
import {createRotationMeter} from '../domain/motion/rotationMeter';
import {formatNumber, formatSignedNumber} from '../domain/text/formatNumber';

const SAMPLE_RATE_HZ = 100;
const FIXED_SCALES_DEG_PER_S = [5, 50, 200, 500, 2000];

export function GyroscopeScreen() {
  return (
    <MotionToolScreen
      title="Gyroscope"
      kind="gyroscope"
      rateHz={SAMPLE_RATE_HZ}
      createMeter={createRotationMeter}
    >
      {(reading, isPaused) => (
        <>
          <InstrumentArea minSize={190} maxSize={400}>
            {size => <RotationDial size={size} reading={reading} />}
          </InstrumentArea>
          <Text variant="supporting" tone="supporting" isCentered isTabular>
            {formatNumber(reading.speedRadPerS, 2)} rad/s ·{' '}
            {formatNumber(reading.speedRpm, 1)} rpm
          </Text>
          <StatCard
            stats={AXES.map(({name}, index) => ({
              label: `${name} turned`,
              value: `${formatSignedNumber(reading.anglesDeg[index])}°`,
            }))}
          />
          <AxisPlot
            title="Last 5 seconds"
            trace={reading.trace}
            unit="°/s"
            fractionDigits={1}
            fixedScales={FIXED_SCALES_DEG_PER_S}
            isPaused={isPaused}
          />
        </>
      )}
    </MotionToolScreen>
  );
}
