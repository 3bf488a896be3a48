import {useEffect, useMemo, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  getSymbolIndex,
  splitMorseLetters,
} from '../../domain/morse/encodeMorse';
import {useAccessibility} from '../../hooks/useAccessibility';
import type {PatternStep} from '../../ports/TorchPort';
import {spacing} from '../../theme/tokens';
import {MorseLetterTile} from './MorseLetterTile';

/** Space before the active letter, so that the previous one stays in view. */
const SCROLL_MARGIN = 72;

interface MorseLettersProps {
  /** Normalised Morse text. */
  text: string;
  /** The step being sent, or null if `text` is not being sent. */
  step: PatternStep | null;
}

/** Shows each letter with its code, and scrolls the one being sent into view. */
export function MorseLetters({text, step}: MorseLettersProps) {
  const {isMotionReduced} = useAccessibility();
  const letters = useMemo(() => splitMorseLetters(text), [text]);
  const scrollRef = useRef<ScrollView>(null);
  const letterOffsets = useRef<number[]>([]);

  const symbolIndex = step === null ? -1 : getSymbolIndex(step.stepIndex);
  const activeLetterIndex =
    letters.filter(letter => letter.firstSymbolIndex <= symbolIndex).length - 1;

  useEffect(() => {
    const offset = letterOffsets.current[activeLetterIndex] ?? 0;
    scrollRef.current?.scrollTo({
      x: Math.max(0, offset - SCROLL_MARGIN),
      animated: !isMotionReduced,
    });
  }, [activeLetterIndex, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {letters.map(({character, code, firstSymbolIndex, isWordEnd}, index) => (
        <View
          key={index}
          onLayout={({nativeEvent}) => {
            letterOffsets.current[index] = nativeEvent.layout.x;
          }}
          style={[
            styles.letter,
            isWordEnd && index < letters.length - 1 && styles.wordEnd,
          ]}
        >
          <MorseLetterTile
            character={character}
            code={code}
            activeIndex={
              index === activeLetterIndex
                ? symbolIndex - firstSymbolIndex
                : null
            }
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  content: {flexGrow: 1, gap: 6},
  letter: {flexGrow: 1},
  wordEnd: {marginRight: spacing.lg},
});
