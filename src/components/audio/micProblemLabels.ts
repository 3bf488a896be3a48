import type {MicProblem} from '../../hooks/useMicStream';

/** `actionLabel` names what `MicStream.recover` does for the problem. */
export const MIC_PROBLEM_LABELS: Record<
  MicProblem,
  {title: string; actionLabel: string}
> = {
  denied: {title: 'Microphone needed', actionLabel: 'Grant'},
  blocked: {title: 'Microphone blocked', actionLabel: 'Open settings'},
  unavailable: {title: 'Microphone not available', actionLabel: 'Try again'},
  interrupted: {title: 'Microphone interrupted', actionLabel: 'Try again'},
};
