import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {
  formatCoordinates,
  formatFixAge,
  formatLength,
  type LengthUnit,
} from '../../domain/location/formatLocation';
import type {LocationState} from '../../hooks/useLocation';
import {AccentContext} from '../../theme/ThemeContext';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {RowContent} from '../common/RowContent';

const RETRY_BUTTON = {label: 'Retry', accessibilityLabel: 'Retry location'};

const PROBLEMS = {
  denied: {
    label: 'Location',
    description: 'For coordinates and true north',
    button: {label: 'Allow', accessibilityLabel: 'Allow location'},
  },
  blocked: {
    label: 'Location',
    description: 'Allow it in Settings',
    button: {label: 'Settings', accessibilityLabel: 'Settings for location'},
  },
  unavailable: {
    label: 'No location',
    description: 'Turned off or not available',
    button: RETRY_BUTTON,
  },
  disabled: {
    label: 'Location is off',
    description: 'Turn it on in Settings',
    button: RETRY_BUTTON,
  },
  failed: {
    label: 'No location',
    description: 'GPS is not responding',
    button: RETRY_BUTTON,
  },
};

interface LocationCardProps {
  location: LocationState;
  unit: LengthUnit;
}

/** Shows the last fix for as long as there is one, above any current problem. */
export function LocationCard({location, unit}: LocationCardProps) {
  const {status, fix, staleAgeMs, recover} = location;
  const problem = status === 'watching' ? null : PROBLEMS[status];
  const caption =
    staleAgeMs === null ? 'Latitude, longitude' : formatFixAge(staleAgeMs);

  return (
    <Card hasRows>
      {fix && (
        <AccentContext value={staleAgeMs === null ? 'teal' : 'amber'}>
          <RowContent
            icon={MapPin}
            label={formatCoordinates(fix)}
            description={`${caption} · within ${formatLength(fix.accuracyM, unit)} ${unit}`}
          />
        </AccentContext>
      )}
      {!fix && !problem && (
        <RowContent
          icon={MapPin}
          label="Finding your location…"
          description="Quickest under an open sky"
        />
      )}
      {problem && (
        <RowContent
          icon={MapPinOff}
          label={problem.label}
          description={problem.description}
        >
          <Button
            {...problem.button}
            variant="tinted"
            isCompact
            onPress={recover}
          />
        </RowContent>
      )}
    </Card>
  );
}
