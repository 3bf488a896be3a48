import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useStore} from 'zustand';
import {formatCountdown} from '../../domain/time';
import {useRemainingMs} from '../../hooks/useRemainingMs';
import {useSetting} from '../../hooks/useSetting';
import {useStores} from '../../hooks/useStores';
import {Button} from '../common/Button';
import {formatTimer, TimerSheet} from './TimerSheet';

export function TimerButton() {
  const {light} = useStores();
  const {session, countdown, selectedTimerMin} = useStore(light);
  const [defaultTimerMin] = useSetting('defaultTimerMin');
  const remainingMs = useRemainingMs();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const timerMin =
    session === null
      ? (selectedTimerMin ?? defaultTimerMin)
      : (countdown?.durationMin ?? 0);
  const timerText =
    remainingMs === null
      ? formatTimer(timerMin).toLowerCase()
      : formatCountdown(remainingMs);

  return (
    <>
      <Button
        label={remainingMs === null ? `Timer ${timerText}` : timerText}
        accessibilityLabel={`Timer ${timerText}`}
        icon={Timer}
        variant={remainingMs === null ? 'outlined' : 'tinted'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimerSheet
          title="Turn off after"
          message="SOS and Morse keep going unless you set a timer while they run."
          value={timerMin}
          onChange={light.selectTimer}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
