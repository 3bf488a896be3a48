import {Text} from '../common/Text';

/** Fractions of the dial's size. */
const FONT_SIZE_RATIO = 0.18;
const LINE_HEIGHT_RATIO = 0.2;
/** A longer value is set smaller, to keep its width. */
const FULL_SIZE_CHARACTER_COUNT = 4;

interface DialReadoutProps {
  dialSize: number;
  value: string;
  unit: string;
}

/** The number in the centre of a dial, above its unit. */
export function DialReadout({dialSize, value, unit}: DialReadoutProps) {
  const widthFactor = Math.min(1, FULL_SIZE_CHARACTER_COUNT / value.length);

  return (
    <>
      <Text
        variant="reading"
        style={{
          fontSize: dialSize * FONT_SIZE_RATIO * widthFactor,
          lineHeight: dialSize * LINE_HEIGHT_RATIO,
        }}
      >
        {value}
      </Text>
      <Text tone="supporting" maxFontSizeMultiplier={1}>
        {unit}
      </Text>
    </>
  );
}
