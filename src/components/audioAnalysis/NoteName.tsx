import {StyleSheet, View} from 'react-native';
import type {Note} from '../../domain/audio/notes';
import {MISSING_VALUE} from '../../domain/text/formatNumber';
import {Text} from '../common/Text';

const HEIGHT = 104;
const SUFFIX_WIDTH = 36;

/** The letter stays centred, whatever follows it. */
export function NoteName({note}: {note: Note | null}) {
  return (
    <View style={styles.row}>
      <Text
        variant="reading"
        tone={note ? 'primary' : 'caption'}
        style={[styles.letter, note && styles.strong]}
      >
        {note?.letter ?? MISSING_VALUE}
      </Text>
      <View style={styles.suffix}>
        <Text variant="reading" style={[styles.suffixText, styles.strong]}>
          {note?.accidental}
        </Text>
        <Text
          variant="reading"
          tone="supporting"
          style={[styles.suffixText, styles.strong]}
        >
          {note?.octave}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingLeft: SUFFIX_WIDTH,
  },
  letter: {fontSize: 92, lineHeight: HEIGHT, letterSpacing: 0},
  strong: {fontWeight: '600'},
  suffix: {
    width: SUFFIX_WIDTH,
    justifyContent: 'space-between',
    paddingVertical: 10,
  },
  suffixText: {fontSize: 36, lineHeight: 42},
});
