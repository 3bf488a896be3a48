import {StyleSheet, View} from 'react-native';
import type {SoundReading} from '../../domain/audio/soundMeter';
import {formatNumber} from '../../domain/text/formatNumber';
import {useSpringValue} from '../../hooks/useSpringValue';
import {spacing} from '../../theme/tokens';
import {Text} from '../common/Text';
import {convertDialUnitsToPoints} from '../tools/DialCanvas';
import {DialFrame} from '../tools/DialFrame';
import {GaugeFace} from './GaugeFace';
import {MIN_GAUGE_DB} from './gaugeScale';

/** In the coordinates of a dial of radius 100. */
const READING_FONT_SIZE = 41;
const READING_LINE_HEIGHT = 46;
/** Centres the arc, which is open at the bottom, in its square. */
const VERTICAL_OFFSET = 14;

interface SoundGaugeProps {
  size: number;
  reading: SoundReading;
}

export function SoundGauge({size, reading}: SoundGaugeProps) {
  const {currentDb, unit, isClipping} = reading;
  const levelDb = useSpringValue(currentDb ?? MIN_GAUGE_DB);
  const levelText = formatNumber(currentDb, 1);
  const spokenLevel = `${isClipping ? 'at least' : 'approximately'} ${levelText} ${unit}`;

  return (
    <DialFrame
      accessible
      aria-label={`Sound level: ${currentDb === null ? 'no reading' : spokenLevel}`}
      size={size}
      style={{top: convertDialUnitsToPoints(VERTICAL_OFFSET, size)}}
    >
      <GaugeFace size={size} levelDb={levelDb} />
      <View style={styles.readout}>
        <Text variant="supportingStrong">{isClipping ? 'at least' : ' '}</Text>
        <Text
          variant="reading"
          style={{
            fontSize: convertDialUnitsToPoints(READING_FONT_SIZE, size),
            lineHeight: convertDialUnitsToPoints(READING_LINE_HEIGHT, size),
          }}
        >
          {levelText}
        </Text>
        <Text variant="supporting" tone="supporting" isCentered>
          {`${unit}\napproximate`}
        </Text>
      </View>
    </DialFrame>
  );
}

const styles = StyleSheet.create({
  readout: {alignItems: 'center', paddingTop: spacing.md},
});
