import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {IconButton} from '../components/common/IconButton';
import {StatCard} from '../components/common/StatCard';
import {LevelActions} from '../components/level/LevelActions';
import {LevelInstrument} from '../components/level/LevelInstrument';
import {SensorToolScreen} from '../components/tools/SensorToolScreen';
import {formatNumber} from '../domain/text/formatNumber';
import {useLevel} from '../hooks/useLevel';
import {useLevelCalibration} from '../hooks/useLevelCalibration';

export function LevelScreen() {
  const level = useLevel();
  const {isHeld, setIsHeld} = level;
  const {isCalibrating, startCalibration, resetCalibration} =
    useLevelCalibration(level.reading);

  return (
    <SensorToolScreen
      title="Level"
      sensorName="motion sensor"
      stream={level.stream}
      reading={level.reading}
      headerAction={
        level.reading?.isCalibrated &&
        !isHeld && (
          <IconButton
            label="Reset zero"
            icon={RotateCcw}
            onPress={resetCalibration}
          />
        )
      }
      footer={
        <LevelActions
          isHeld={isHeld}
          isCalibrating={isCalibrating}
          onHeldChange={setIsHeld}
          onCalibrate={startCalibration}
        />
      }
    >
      {reading => (
        <>
          <LevelInstrument reading={reading} isHeld={isHeld} />
          <StatCard
            stats={[
              {label: 'Pitch', value: `${formatNumber(reading.pitchDeg, 1)}°`},
              {label: 'Roll', value: `${formatNumber(reading.rollDeg, 1)}°`},
              {
                label: 'Slope',
                value: formatNumber(reading.slopePercent, 1),
                unit: '%',
              },
            ]}
          />
        </>
      )}
    </SensorToolScreen>
  );
}
