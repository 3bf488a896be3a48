import Moon from 'lucide-react-native/icons/moon';
import Radio from 'lucide-react-native/icons/radio';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Zap from 'lucide-react-native/icons/zap';
import {Keyboard} from 'react-native';
import {useStore} from 'zustand';
import {getSignalText} from '../../domain/light/lightProgram';
import {useSetting} from '../../hooks/useSetting';
import {useStores} from '../../hooks/useStores';
import {useTorchMode} from '../../hooks/useTorchMode';
import {useTypedStrobeRate} from '../../hooks/useTypedStrobeRate';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {OptionTiles} from '../common/OptionTiles';
import {SignalCard} from '../morse/SignalCard';
import {BrightnessCard} from './BrightnessCard';
import {PowerControl} from './PowerControl';
import {StrobePanel} from './StrobePanel';
import {TimerButton} from './TimerButton';

const MODE_OPTIONS = [
  {value: 'steady', label: 'Steady', icon: Sun},
  {value: 'strobe', label: 'Strobe', icon: Zap},
  {value: 'sos', label: 'SOS', icon: Radio},
  {value: 'red', label: 'Red', icon: Moon},
] as const;

export function TorchPanel({
  onButtonCenterChange,
}: {
  onButtonCenterChange(centerY: number): void;
}) {
  const {light} = useStores();
  const {session, capability} = useStore(light);
  const {mode, selectMode, togglePower} = useTorchMode();
  const [morseWpm] = useSetting('morseWpm');
  const strobeRate = useTypedStrobeRate();

  /** A press does not blur the rate field, so its text is committed here. */
  function finishTyping() {
    strobeRate.commitText();
    Keyboard.dismiss();
  }

  function handleToggle() {
    finishTyping();
    togglePower();
  }

  return (
    <>
      <PowerControl
        isOn={session !== null}
        onPress={handleToggle}
        onCenterChange={onButtonCenterChange}
      />
      {mode === 'steady' && capability.hasStrengthLevels && <BrightnessCard />}
      {mode === 'strobe' && (
        <StrobePanel
          rate={strobeRate}
          isRunning={session !== null}
          onToggle={handleToggle}
        />
      )}
      {(mode === 'sos' || mode === 'morse') && (
        <SignalCard
          label={mode === 'sos' ? 'Distress signal' : 'Morse message'}
          text={getSignalText(session?.request)}
          detail={`${morseWpm} WPM`}
        />
      )}
      <OptionTiles
        label="Light mode"
        options={MODE_OPTIONS}
        value={mode === 'morse' ? null : mode}
        onChange={nextMode => {
          finishTyping();
          selectMode(nextMode);
        }}
      />
      <ButtonRow>
        <TimerButton />
        <Button
          label="Screen light"
          icon={Smartphone}
          variant="outlined"
          onPress={() => light.start({mode: 'screen'})}
        />
      </ButtonRow>
    </>
  );
}
