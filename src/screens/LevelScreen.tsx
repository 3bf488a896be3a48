import Crosshair from 'lucide-react-native/icons/crosshair';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {Button} from '../components/common/Button';
import {ButtonRow} from '../components/common/ButtonRow';
import {IconButton} from '../components/common/IconButton';
import {StatCard} from '../components/common/StatCard';
import {LevelInstrument} from '../components/level/LevelInstrument';
import {SensorToolScreen} from '../components/tools/SensorToolScreen';
import {formatNumber} from '../domain/text/formatNumber';
import {useLevel} from '../hooks/useLevel';
import {useLevelCalibration} from '../hooks/useLevelCalibration';

export function LevelScreen() {
  const level = useLevel();
  const {isHeld, toggleHold} = level;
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
        <ButtonRow>
          <Button
            label={isHeld ? 'Resume' : 'Hold'}
            icon={isHeld ? Play : Pause}
            variant={isHeld ? 'filled' : 'outlined'}
            isDisabled={isCalibrating}
            onPress={toggleHold}
          />
          <Button
            label={isCalibrating ? 'Keep still…' : 'Calibrate zero'}
            icon={Crosshair}
            variant="outlined"
            isDisabled={isHeld || isCalibrating}
            onPress={startCalibration}
          />
        </ButtonRow>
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
