import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Moon from 'lucide-react-native/icons/moon';
import {useStores} from '../../hooks/useStores';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {StateMessage} from '../common/StateMessage';
import {TimerButton} from './TimerButton';

export function NoTorchPanel() {
  const {light} = useStores();

  return (
    <>
      <StateMessage
        icon={FlashlightOff}
        title="No torch on this device"
        message="Your screen can light the way instead."
        action={{
          label: 'Use screen light',
          onPress: () => light.start({mode: 'screen'}),
        }}
      />
      <ButtonRow>
        <TimerButton />
        <Button
          label="Red light"
          icon={Moon}
          variant="outlined"
          onPress={() => light.start({mode: 'red'})}
        />
      </ButtonRow>
    </>
  );
}
