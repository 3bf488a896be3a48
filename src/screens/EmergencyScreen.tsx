import {BatteryPill} from '../components/common/BatteryPill';
import {ButtonRow} from '../components/common/ButtonRow';
import {InstrumentArea} from '../components/common/InstrumentArea';
import {Screen} from '../components/common/Screen';
import {Text} from '../components/common/Text';
import {MessageField} from '../components/emergency/MessageField';
import {MorseKey} from '../components/emergency/MorseKey';
import {SavedMessages} from '../components/emergency/SavedMessages';
import {SendButton} from '../components/emergency/SendButton';
import {SendingOptions} from '../components/emergency/SendingOptions';
import {SignalPreview} from '../components/emergency/SignalPreview';
import {SosButton} from '../components/emergency/SosButton';
import {SosGlow} from '../components/emergency/SosGlow';
import {useLightSession} from '../hooks/useLightSession';
import {useStores} from '../hooks/useStores';

export function EmergencyScreen() {
  const {light} = useStores();
  const isSosRunning = useLightSession()?.request.mode === 'sos';
  const toggleSos = () =>
    isSosRunning ? light.stop() : light.start({mode: 'sos'});

  return (
    <Screen
      kind="tab"
      title="Emergency"
      headerAction={<BatteryPill />}
      backdrop={<SosGlow isSending={isSosRunning} />}
      footer={
        <ButtonRow>
          <MorseKey />
          <SendButton />
        </ButtonRow>
      }
    >
      <InstrumentArea minSize={196} maxSize={280}>
        {size => (
          <SosButton size={size} isSending={isSosRunning} onPress={toggleSos} />
        )}
      </InstrumentArea>
      <Text variant="supporting" tone="supporting" isCentered>
        Locking the phone stops the signal.
      </Text>
      <SignalPreview />
      <MessageField />
      <SavedMessages />
      <SendingOptions />
    </Screen>
  );
}
