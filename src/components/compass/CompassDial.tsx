import {StyleSheet, View} from 'react-native';
import type {Heading} from '../../domain/compass/heading';
import {MISSING_VALUE} from '../../domain/text/formatNumber';
import {useSpringAngle} from '../../hooks/useSpringValue';
import {Text} from '../common/Text';
import {DialFrame} from '../tools/DialFrame';
import {CompassRose} from './CompassRose';

/** The heading's font size as a fraction of the dial's size. */
const FONT_SIZE_RATIO = 0.16;
const LINE_HEIGHT_RATIO = 0.18;

interface CompassDialProps {
  size: number;
  heading: Heading | null;
}

function describeHeading(heading: Heading | null): string {
  return heading === null
    ? 'Heading unknown'
    : `Heading ${heading.roundedDeg}° ${heading.northReference}, ${heading.compassPoint.name}`;
}

export function CompassDial({size, heading}: CompassDialProps) {
  const headingDeg = useSpringAngle(heading?.angleDeg ?? 0);

  return (
    <DialFrame
      size={size}
      accessible
      role="img"
      aria-label={describeHeading(heading)}
    >
      <View style={[StyleSheet.absoluteFill, !heading && styles.inactive]}>
        <CompassRose size={size} headingDeg={headingDeg} />
      </View>
      <Text variant="label" tone="caption" maxFontSizeMultiplier={1}>
        {heading?.northReference ?? 'No heading'}
      </Text>
      <Text
        variant="reading"
        style={{
          fontSize: size * FONT_SIZE_RATIO,
          lineHeight: size * LINE_HEIGHT_RATIO,
        }}
      >
        {heading ? `${heading.roundedDeg}°` : MISSING_VALUE}
      </Text>
      <Text variant="subheading" tone="accent" maxFontSizeMultiplier={1}>
        {heading?.compassPoint.abbreviation}
      </Text>
    </DialFrame>
  );
}

const styles = StyleSheet.create({
  inactive: {opacity: 0.3},
});
