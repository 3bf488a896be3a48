import Share2 from 'lucide-react-native/icons/share-2';
import {
  formatSharedLocation,
  type LengthUnit,
} from '../../domain/location/formatLocation';
import {useStores} from '../../hooks/useStores';
import type {LocationFix} from '../../ports/LocationPort';
import {IconButton} from '../common/IconButton';

interface ShareLocationButtonProps {
  fix: LocationFix;
  unit: LengthUnit;
}

export function ShareLocationButton({fix, unit}: ShareLocationButtonProps) {
  const {services, notices} = useStores();

  function shareLocation() {
    services.share
      .shareText(formatSharedLocation(fix, unit))
      .catch(() => notices.show('Could not share your location. Try again.'));
  }

  return (
    <IconButton label="Share location" icon={Share2} onPress={shareLocation} />
  );
}
