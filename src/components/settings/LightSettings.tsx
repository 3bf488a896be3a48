import Power from 'lucide-react-native/icons/power';
import Radio from 'lucide-react-native/icons/radio';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {Divider} from 'react-native-paper';
import {useSetting} from '../../hooks/useSetting';
import {useStores} from '../../hooks/useStores';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {RowContent} from '../common/RowContent';
import {Sheet} from '../common/Sheet';
import {SwitchRow} from '../common/SwitchRow';
import {TextButton} from '../common/TextButton';
import {formatTimer, TimerSheet} from '../light/TimerSheet';
import {MorseSpeedSlider} from '../morse/MorseSpeedSlider';
import {LinkRow} from './LinkRow';

export function LightSettings() {
  const {light} = useStores();
  const [defaultTimerMin, setDefaultTimerMin] = useSetting('defaultTimerMin');
  const [morseWpm] = useSetting('morseWpm');
  const [isTorchOnAtLaunch, setIsTorchOnAtLaunch] =
    useSetting('isTorchOnAtLaunch');
  const [isWarningAccepted, setIsWarningAccepted] = useSetting(
    'strobeWarningAccepted',
  );
  const [openSheet, setOpenSheet] = useState<'timer' | 'speed' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Card hasRows>
      <LinkRow
        icon={Timer}
        label="Default timer"
        valueText={formatTimer(defaultTimerMin)}
        onPress={() => setOpenSheet('timer')}
      />
      <Divider />
      <LinkRow
        icon={Radio}
        label="Morse speed"
        valueText={`${morseWpm} WPM`}
        onPress={() => setOpenSheet('speed')}
      />
      <Divider />
      <SwitchRow
        icon={Power}
        label="Torch on when opened"
        value={isTorchOnAtLaunch}
        onChange={setIsTorchOnAtLaunch}
      />
      <Divider />
      <RowContent
        icon={TriangleAlert}
        label="Strobe warning"
        description={
          isWarningAccepted ? 'Accepted' : 'Shows before the next strobe'
        }
      >
        {isWarningAccepted && (
          <TextButton
            label="Reset"
            onPress={() => setIsWarningAccepted(false)}
          />
        )}
      </RowContent>

      {openSheet === 'timer' && (
        <TimerSheet
          title="Default timer"
          message="Turns off the torch, strobe and screen light. It never stops SOS or Morse."
          value={defaultTimerMin}
          onChange={timerMin => {
            setDefaultTimerMin(timerMin);
            light.selectDefaultTimer();
          }}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'speed' && (
        <Sheet
          title="Morse speed"
          message="Applies to SOS and to your messages."
          onDismiss={closeSheet}
        >
          <MorseSpeedSlider />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </Card>
  );
}
