import Square from 'lucide-react-native/icons/square';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {getSignalText, getSignalWpm} from '../../domain/light/lightProgram';
import type {LightSession} from '../../domain/light/lightSession';
import {isLitStep} from '../../domain/light/playTimedPattern';
import {useSignalStep} from '../../hooks/useSignalStep';
import {useStores} from '../../hooks/useStores';
import {AccentContext, ThemeContext} from '../../theme/ThemeContext';
import {darkTheme} from '../../theme/themes';
import {fixedColors} from '../../theme/tokens';
import {Button} from '../common/Button';
import {Text} from '../common/Text';
import {MorseLetters} from '../morse/MorseLetters';
import {BottomPanel} from './BottomPanel';
import {LedFailureCallout} from './LedFailureCallout';

function SignalFill() {
  const step = useSignalStep();
  const isLit = step !== null && isLitStep(step);
  return (
    <View
      testID="light-fill"
      style={[
        StyleSheet.absoluteFill,
        {backgroundColor: isLit ? fixedColors.white : fixedColors.black},
      ]}
    />
  );
}

function SignalLetters({text}: {text: string}) {
  return <MorseLetters key={text} text={text} step={useSignalStep()} />;
}

/** Flashes SOS or a message. The controls are always dark, to keep the gaps dark. */
export function ScreenSignal({session}: {session: LightSession}) {
  const {light, settings} = useStores();
  const wpm = useStore(settings, ({value}) => getSignalWpm(session, value));

  return (
    <ThemeContext value={darkTheme}>
      <AccentContext value="red">
        <SignalFill />
        <BottomPanel>
          <LedFailureCallout ledRequest={session.request} />
          <SignalLetters text={getSignalText(session.request)} />
          <Text variant="supporting" tone="supporting" isCentered>
            {wpm} WPM · Locking the phone stops it
          </Text>
          <Button label="Stop" icon={Square} onPress={() => light.stop()} />
        </BottomPanel>
      </AccentContext>
    </ThemeContext>
  );
}
