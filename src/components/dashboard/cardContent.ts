export interface CardContent {
  /** Absent while the card has no reading. */
  value?: string;
  unit?: string;
  detail?: string;
  action?: {label: string; onPress(): void};
}

export const WAITING_CONTENT: CardContent = {detail: 'Waiting for a reading'};
export const MISSING_CONTENT: CardContent = {
  detail: 'Not available on this device',
};

const RECOVERABLE_PROBLEMS = {
  denied: {detail: 'Needs permission', label: 'Grant'},
  blocked: {detail: 'Permission blocked', label: 'Settings'},
  disabled: {detail: 'Turned off', label: 'Retry'},
  failed: {detail: 'Not responding', label: 'Retry'},
  interrupted: {detail: 'Interrupted', label: 'Retry'},
};

type Problem = keyof typeof RECOVERABLE_PROBLEMS | 'missing' | 'unavailable';

export function describeProblem(
  problem: Problem,
  recover: () => void,
): CardContent {
  if (problem === 'missing' || problem === 'unavailable') {
    return MISSING_CONTENT;
  }
  const {detail, label} = RECOVERABLE_PROBLEMS[problem];
  return {detail, action: {label, onPress: recover}};
}
