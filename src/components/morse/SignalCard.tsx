import {useSignalStep} from '../../hooks/useSignalStep';
import {Card} from '../common/Card';
import {CardHeader} from '../common/CardHeader';
import {MorseLetters} from './MorseLetters';

interface SignalCardProps {
  label: string;
  /** Normalised Morse text. While a signal runs, it must be that signal's text. */
  text: string;
  /** Replaced by the round number once a signal repeats. */
  detail: string;
}

export function SignalCard({label, text, detail}: SignalCardProps) {
  const step = useSignalStep();
  const hasRepeated = step !== null && step.cycleIndex > 0;

  return (
    <Card>
      <CardHeader
        label={label}
        detail={hasRepeated ? `Round ${step.cycleIndex + 1}` : detail}
      />
      <MorseLetters key={text} text={text} step={step} />
    </Card>
  );
}
