import {Divider} from 'react-native-paper';
import {useMorseDraft} from '../../hooks/useMorseDraft';
import {Card} from '../common/Card';
import {SwitchRow} from '../common/SwitchRow';
import {MorseSpeedSlider} from '../morse/MorseSpeedSlider';

export function SendingOptions() {
  const {isRepeating, setIsRepeating} = useMorseDraft();

  return (
    <Card hasRows>
      <MorseSpeedSlider />
      <Divider />
      <SwitchRow
        label="Repeat"
        description="SOS always repeats"
        value={isRepeating}
        onChange={setIsRepeating}
      />
    </Card>
  );
}
