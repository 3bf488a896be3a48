import {StyleSheet} from 'react-native';
import {EDGE_ROTATION_DEG, isEdgePlacement} from '../../domain/level/placement';
import {AccentContext} from '../../theme/ThemeContext';
import {spacing} from '../../theme/tokens';
import {InstrumentArea} from '../common/InstrumentArea';
import {DialFrame} from '../tools/DialFrame';
import {LevelReadout, type LevelReadoutProps} from './LevelReadout';
import {RoundVial} from './RoundVial';
import {TubeVial} from './TubeVial';

/** The vial that suits the placement. On an edge it turns to stay upright. */
export function LevelInstrument({reading, isHeld}: LevelReadoutProps) {
  const {placement, rollDeg, isLevel} = reading;
  const readout = <LevelReadout reading={reading} isHeld={isHeld} />;

  return (
    <AccentContext value={isLevel ? 'green' : 'amber'}>
      {isEdgePlacement(placement) ? (
        <InstrumentArea minSize={260} maxSize={440}>
          {size => (
            <DialFrame
              size={size}
              style={[
                styles.edge,
                {transform: [{rotate: `${EDGE_ROTATION_DEG[placement]}deg`}]},
              ]}
            >
              <TubeVial width={size} rollDeg={rollDeg} />
              {readout}
            </DialFrame>
          )}
        </InstrumentArea>
      ) : (
        <>
          <InstrumentArea minSize={160} maxSize={400}>
            {size => <RoundVial size={size} tilt={reading} />}
          </InstrumentArea>
          {readout}
        </>
      )}
    </AccentContext>
  );
}

const styles = StyleSheet.create({
  edge: {gap: spacing.xl},
});
