import {AltitudeCard} from '../components/compass/AltitudeCard';
import {HeadingPanel} from '../components/compass/HeadingPanel';
import {LocationCard} from '../components/compass/LocationCard';
import {ShareLocationButton} from '../components/compass/ShareLocationButton';
import {ToolScreen} from '../components/tools/ToolScreen';
import {useLocation} from '../hooks/useLocation';
import {useStoredEntity} from '../hooks/useStoredEntity';
import {useStores} from '../hooks/useStores';
import {toolPreferencesEntity} from '../storage/toolPreferences';

/** Heading, location and altitude each work without the others. */
export function CompassScreen() {
  const location = useLocation();
  const preferences = useStoredEntity(toolPreferencesEntity);
  const unit = preferences.value.altitudeUnit;
  const {fix} = location;
  const {sensors} = useStores().services;

  return (
    <ToolScreen
      title="Compass"
      isMeasuring={
        sensors.isAvailable('magnetometer') || location.status === 'watching'
      }
      headerAction={fix && <ShareLocationButton fix={fix} unit={unit} />}
    >
      <HeadingPanel fix={fix} />
      <LocationCard location={location} unit={unit} />
      <AltitudeCard
        location={location}
        unit={unit}
        onUnitChange={altitudeUnit => preferences.merge({altitudeUnit})}
      />
    </ToolScreen>
  );
}
