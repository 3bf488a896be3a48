import {resolveHeading} from '../../domain/compass/heading';
import {useCompass} from '../../hooks/useCompass';
import {useStoredEntity} from '../../hooks/useStoredEntity';
import type {LocationFix} from '../../ports/LocationPort';
import {toolPreferencesEntity} from '../../storage/toolPreferences';
import {InstrumentArea} from '../common/InstrumentArea';
import {SensorStateMessage} from '../tools/SensorStateMessage';
import {CompassDial} from './CompassDial';
import {FieldCard} from './FieldCard';
import {NorthControl} from './NorthControl';

/** The part of the Compass that re-renders with each reading. */
export function HeadingPanel({fix}: {fix: LocationFix | null}) {
  const {northReference} = useStoredEntity(toolPreferencesEntity).value;
  const {sensor, reading, declinationDeg} = useCompass(fix);
  if (reading === null) {
    return <SensorStateMessage {...sensor} />;
  }

  const {magneticHeadingDeg, fieldUT, fieldQuality} = reading;
  const correctionDeg = northReference === 'true' ? declinationDeg : null;
  const heading =
    magneticHeadingDeg === null
      ? null
      : resolveHeading(magneticHeadingDeg, correctionDeg);

  return (
    <>
      <InstrumentArea minSize={236} maxSize={420}>
        {size => <CompassDial size={size} heading={heading} />}
      </InstrumentArea>
      <NorthControl declinationDeg={declinationDeg} />
      <FieldCard fieldUT={fieldUT} fieldQuality={fieldQuality} />
    </>
  );
}
