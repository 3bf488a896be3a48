import {useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {BatteryPill} from '../components/common/BatteryPill';
import {Screen} from '../components/common/Screen';
import {LightBeam} from '../components/light/LightBeam';
import {NoTorchPanel} from '../components/light/NoTorchPanel';
import {TorchPanel} from '../components/light/TorchPanel';
import {useLedIntensity} from '../hooks/useLedIntensity';
import {useStores} from '../hooks/useStores';
import {sizes} from '../theme/tokens';

export function LightScreen() {
  const hasTorch = useStore(
    useStores().light,
    state => state.capability.hasTorch,
  );
  const intensity = useLedIntensity();
  const contentTop = useSafeAreaInsets().top + sizes.header;
  const [buttonCenterY, setButtonCenterY] = useState(0);

  return (
    <Screen
      kind="tab"
      title="Candela"
      headerAction={<BatteryPill />}
      backdrop={
        <LightBeam intensity={intensity} centerY={contentTop + buttonCenterY} />
      }
    >
      {hasTorch ? (
        <TorchPanel onButtonCenterChange={setButtonCenterY} />
      ) : (
        <NoTorchPanel />
      )}
    </Screen>
  );
}
