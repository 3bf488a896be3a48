import {StyleSheet, View} from 'react-native';
import {
  findNearestNote,
  formatCents,
  formatPitch,
} from '../../domain/audio/notes';
import {formatNumber} from '../../domain/text/formatNumber';
import {useAccent} from '../../theme/ThemeContext';
import {spacing} from '../../theme/tokens';
import {Text} from '../common/Text';
import {CentsScale} from './CentsScale';
import {NoteName} from './NoteName';

export function Tuner({pitchHz}: {pitchHz: number | null}) {
  const note = pitchHz === null ? null : findNearestNote(pitchHz);
  const {foreground} = useAccent(note?.isInTune ? 'green' : undefined);
  const frequencyText = `${formatNumber(pitchHz, 1)} Hz`;
  const spokenNote =
    pitchHz === null ? 'none' : `${formatPitch(pitchHz)}, ${frequencyText}`;

  return (
    <View style={styles.tuner}>
      <View accessible aria-label={`Note: ${spokenNote}`}>
        <NoteName note={note} />
        <Text tone="supporting" isCentered isTabular>
          {note ? `${frequencyText} · ` : 'Play or sing a note'}
          {note && (
            <Text variant="bodyStrong" color={foreground} isTabular>
              {formatCents(note.offsetCents)}
            </Text>
          )}
        </Text>
      </View>
      <CentsScale
        offsetCents={note?.offsetCents ?? null}
        needleColor={foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tuner: {flexGrow: 1, justifyContent: 'center', gap: spacing.md},
});
