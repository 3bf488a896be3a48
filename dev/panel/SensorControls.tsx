import {useStore} from 'zustand';
import type {FakeSensors} from '../../test/fakes/fakeSensors';
import {GPS_STATES, type EnvironmentStore} from '../simulation/environment';
import {
  CheckboxControl,
  RangeControl,
  Section,
  SelectControl,
} from './controls';

const RANGES = [
  {name: 'headingDeg', label: 'Heading °', min: 0, max: 359},
  {name: 'pitchDeg', label: 'Pitch °', min: -90, max: 90, step: 0.5},
  {name: 'rollDeg', label: 'Roll °', min: -180, max: 180, step: 0.5},
  {name: 'handMovement', label: 'Hand movement', min: 0, max: 1, step: 0.05},
  {name: 'vibrationMps2', label: 'Vibration m/s²', min: 0, max: 10, step: 0.1},
  {name: 'vibrationHz', label: 'Vibration Hz', min: 1, max: 90, step: 0.1},
  {name: 'metalUT', label: 'Nearby metal µT', min: -40, max: 200},
  {name: 'magnetometerAccuracy', label: 'Compass accuracy', min: 0, max: 3},
  {name: 'altitudeM', label: 'Altitude m', min: -400, max: 8800},
  {name: 'lightLux', label: 'Light lux', min: 0, max: 2000, step: 10},
] as const;

interface SensorControlsProps {
  environment: EnvironmentStore;
  sensors: FakeSensors;
}

export function SensorControls({environment, sensors}: SensorControlsProps) {
  const state = useStore(environment);
  const {setState} = environment;

  return (
    <Section title="Sensors">
      {RANGES.map(({name, ...range}) => (
        <RangeControl
          key={name}
          {...range}
          value={state[name]}
          onChange={value => setState({[name]: value})}
        />
      ))}
      <CheckboxControl
        label="Proximity sensor covered"
        value={state.isProximityNear}
        onChange={isProximityNear => setState({isProximityNear})}
      />
      <CheckboxControl
        label="Sensors reporting"
        value={state.areSensorsReporting}
        onChange={areSensorsReporting => setState({areSensorsReporting})}
      />
      <SelectControl
        label="GPS"
        value={state.gpsState}
        options={GPS_STATES}
        onChange={gpsState => setState({gpsState})}
      />
      <button
        onClick={() => setState({pitchDeg: 0, rollDeg: 0, handMovement: 0})}
      >
        Lay flat
      </button>
      <button
        onClick={() => setState({pitchDeg: -88, rollDeg: 90, handMovement: 0})}
      >
        Stand on edge
      </button>
      <button
        onClick={() =>
          sensors.streams.forEach((_, kind) => sensors.emitError(kind))
        }
      >
        Sensors fail
      </button>
    </Section>
  );
}
