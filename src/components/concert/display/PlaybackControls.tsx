import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import {radius, spacing} from '../../../theme/tokens';
import {Button} from '../../common/Button';
import {Card} from '../../common/Card';

interface PlaybackControlsProps {
  isPaused: boolean;
  onTogglePause(): void;
  onExit(): void;
}

export function PlaybackControls({
  isPaused,
  onTogglePause,
  onExit,
}: PlaybackControlsProps) {
  return (
    <Card style={styles.card}>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? Play : Pause}
        onPress={onTogglePause}
        style={styles.button}
      />
      <Button
        label="Exit"
        icon={X}
        variant="outlined"
        onPress={onExit}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.button + spacing.sm,
  },
  button: {minWidth: 120},
});
