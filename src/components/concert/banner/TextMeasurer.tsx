import {useState} from 'react';
import {StyleSheet, Text, View, type LayoutRectangle} from 'react-native';
import type {TextWidths} from '../../../domain/concert/text/textMetrics';
import {FONT_STYLE} from './bannerStyles';

const FONT_SIZE = 100;
const MAX_WIDTH_EM = 40;

interface TextMeasurerProps {
  texts: string[];
  onMeasure(widths: TextWidths): void;
}

/** Lays `texts` out invisibly in the banner's font, and reports all widths at once. */
export function TextMeasurer({texts, onMeasure}: TextMeasurerProps) {
  const [widths] = useState(() => new Map<string, number>());

  function handleLayout(text: string, {width, height}: LayoutRectangle) {
    // A hidden screen measures zero.
    if (height > 0) {
      widths.set(text, width / FONT_SIZE);
    }
    if (widths.size === texts.length) {
      onMeasure(widths);
    }
  }

  return (
    <View testID="text-measurer" aria-hidden style={styles.container}>
      {texts.map(text => (
        <Text
          key={text}
          allowFontScaling={false}
          onLayout={({nativeEvent}) => handleLayout(text, nativeEvent.layout)}
          style={styles.text}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    width: MAX_WIDTH_EM * FONT_SIZE,
    opacity: 0,
  },
  text: {...FONT_STYLE, position: 'absolute', fontSize: FONT_SIZE},
});
