import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import type {MicProblem} from '../../hooks/useMicStream';
import {useTheme} from '../../theme/ThemeContext';
import {radius, spacing} from '../../theme/tokens';
import {MIC_PROBLEM_LABELS} from '../audio/micProblemLabels';
import {Text} from '../common/Text';
import {TextButton} from '../common/TextButton';

const EXPLANATIONS: Record<MicProblem, string> = {
  denied: 'Candela listens for the beat. Nothing is recorded.',
  blocked: 'Allow access to follow the beat.',
  unavailable: 'Turn Music off to flash at a set rate.',
  interrupted: 'Flashing resumes when it is free.',
};

interface StrobeMicProblemProps {
  problem: MicProblem;
  onRecover(): void;
}

export function StrobeMicProblem({problem, onRecover}: StrobeMicProblemProps) {
  const {colors} = useTheme();
  const {title, actionLabel} = MIC_PROBLEM_LABELS[problem];
  useAnnouncement(title);

  return (
    <View style={[styles.panel, {backgroundColor: colors.control}]}>
      <View accessible style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="supporting" tone="supporting">
          {EXPLANATIONS[problem]}
        </Text>
      </View>
      <TextButton label={actionLabel} onPress={onRecover} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  text: {flex: 1},
});
