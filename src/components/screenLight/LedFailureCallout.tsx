import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import {useStore} from 'zustand';
import type {LedFailure, LightRequest} from '../../domain/light/lightSession';
import {useStores} from '../../hooks/useStores';
import {Callout} from '../common/Callout';

const CAMERA_EXPLANATION = {
  title: 'The torch needs the camera',
  message: 'Access is only for its light. Candela takes no pictures.',
};

const EXPLANATIONS: Record<LedFailure, {title: string; message?: string}> = {
  noTorch: {title: 'No torch on this device'},
  permissionPending: CAMERA_EXPLANATION,
  permissionDenied: CAMERA_EXPLANATION,
  permissionBlocked: CAMERA_EXPLANATION,
  unavailable: {title: 'Another app has the torch'},
  failed: {title: 'The torch isn’t responding'},
};

interface LedFailureCalloutProps {
  ledRequest: LightRequest;
  /** Says what happens without the LED. */
  fallbackMessage?: string;
}

/** Says why the LED is not in use. Its action starts `ledRequest` again. */
export function LedFailureCallout({
  ledRequest,
  fallbackMessage = 'Using the screen instead.',
}: LedFailureCalloutProps) {
  const {light, permissions} = useStores();
  const ledFailure = useStore(light, state => state.ledFailure);
  if (ledFailure === null) {
    return null;
  }

  const retry = {label: 'Retry', onPress: () => light.retryLed(ledRequest)};
  const actions = {
    noTorch: undefined,
    permissionPending: undefined,
    permissionDenied: {...retry, label: 'Allow'},
    permissionBlocked: {label: 'Settings', onPress: permissions.openSettings},
    unavailable: retry,
    failed: retry,
  };

  return (
    <Callout
      icon={FlashlightOff}
      accentName="amber"
      message={fallbackMessage}
      {...EXPLANATIONS[ledFailure]}
      action={actions[ledFailure]}
    />
  );
}
