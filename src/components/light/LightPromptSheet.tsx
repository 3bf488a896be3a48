import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Radio from 'lucide-react-native/icons/radio';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useStore} from 'zustand';
import type {LightPrompt} from '../../domain/light/lightSession';
import {useStores} from '../../hooks/useStores';
import {ConfirmSheet, type ConfirmSheetProps} from '../common/ConfirmSheet';

const PROMPTS: Record<
  LightPrompt['kind'],
  Omit<ConfirmSheetProps, 'onConfirm' | 'onDismiss'>
> = {
  photosensitivity: {
    icon: TriangleAlert,
    title: 'Flashing light can cause seizures',
    message:
      'Don’t use it near anyone with photosensitive epilepsy, and stop if someone feels dizzy or unwell. Never point it at drivers.',
    confirmLabel: 'I understand',
    dismissLabel: 'Not now',
  },
  replaceSos: {
    icon: Radio,
    title: 'Stop the SOS signal?',
    message: 'Only one light can run at a time, so this would end your SOS.',
    confirmLabel: 'Stop SOS and continue',
    dismissLabel: 'Keep sending SOS',
  },
  lowBattery: {
    icon: BatteryWarning,
    title: 'Battery very low',
    message: 'The light turned off to leave you enough power for a call.',
    confirmLabel: 'Turn back on',
    dismissLabel: 'Leave it off',
  },
  signalInterrupted: {
    icon: Radio,
    title: 'Your signal stopped',
    message:
      'Leaving Candela or locking the phone stops the signal. Keep the app open while you send.',
    confirmLabel: 'Resume signal',
    dismissLabel: 'Leave it off',
  },
  ledUnavailable: {
    icon: CameraOff,
    title: 'The torch isn’t available',
    message:
      'Another app is using the camera, or the phone is too warm. Close that app and try again.',
    confirmLabel: 'Use screen light',
    dismissLabel: 'Not now',
  },
};

export function LightPromptSheet() {
  const {light} = useStores();
  const prompt = useStore(light, state => state.prompt);

  return (
    prompt && (
      <ConfirmSheet
        {...PROMPTS[prompt.kind]}
        onConfirm={light.acceptPrompt}
        onDismiss={light.dismissPrompt}
      />
    )
  );
}
