import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import type {StoragePort} from '../src/ports/StoragePort';
import {createFakeServices} from '../test/fakes/createFakeServices';
import {AudioControls} from './panel/AudioControls';
import {Outputs} from './panel/Outputs';
import {SensorControls} from './panel/SensorControls';
import {SystemControls} from './panel/SystemControls';
import {PermissionDialog} from './PermissionDialog';
import {getScenarioName, SCENARIOS} from './scenarios';
import {startAudioSimulation} from './simulation/audioSimulation';
import {startSensorSimulation} from './simulation/sensorSimulation';

const browserStorage: StoragePort = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

function renderInto(elementId: string, children: ReactNode) {
  const element = document.getElementById(elementId);
  if (element === null) {
    throw new Error(`index.html has no element with id ${elementId}`);
  }
  createRoot(element).render(children);
}

const services = createFakeServices(SCENARIOS[getScenarioName()]);
const environment = startSensorSimulation(services);
const audio = startAudioSimulation(services.mic);

// Browser tests reach the fakes and the simulations through these globals.
Object.assign(window, {device: services, environment, audio});

// A phone has its fonts at launch, and the banner measures its letters once.
Promise.all([...document.fonts].map(font => font.load())).then(() =>
  renderInto(
    'phone',
    <>
      <App services={{...services, storage: browserStorage}} />
      <PermissionDialog permissions={services.permissions} />
    </>,
  ),
);

renderInto(
  'device-panel',
  <>
    <Outputs services={services} />
    <SystemControls services={services} />
    <AudioControls audio={audio} />
    <SensorControls environment={environment} sensors={services.sensors} />
  </>,
);
