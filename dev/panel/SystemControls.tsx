import {useStore} from 'zustand';
import {PERMISSION_NAMES} from '../../src/ports/PermissionPort';
import {SHORTCUTS} from '../../src/ports/ShortcutPort';
import type {FakeServices} from '../../test/fakes/createFakeServices';
import {getScenarioName, SCENARIOS, selectScenario} from '../scenarios';
import {
  CheckboxControl,
  RangeControl,
  Section,
  SelectControl,
} from './controls';

export function SystemControls({services}: {services: FakeServices}) {
  const {battery, lifecycle, permissions, shortcuts, torch} = services;
  const {levelPercent, isCharging} = useStore(battery);
  const appState = useStore(lifecycle);
  const statuses = useStore(permissions.statuses);

  return (
    <>
      <Section title="Device">
        <SelectControl
          label="Scenario"
          value={getScenarioName()}
          options={Object.keys(SCENARIOS)}
          onChange={selectScenario}
        />
        <SelectControl
          label="App state"
          value={appState}
          options={['active', 'inactive', 'background']}
          onChange={value => lifecycle.setState(value)}
        />
        <RangeControl
          label="Battery %"
          value={levelPercent ?? 0}
          min={0}
          max={100}
          onChange={value => battery.setState({levelPercent: value})}
        />
        <CheckboxControl
          label="Plugged in"
          value={isCharging}
          onChange={value => battery.setState({isCharging: value})}
        />
        <button onClick={() => torch.interrupt('external')}>
          System stops LED
        </button>
        <button onClick={() => torch.interrupt('unavailable')}>
          Camera in use
        </button>
        {SHORTCUTS.map(shortcut => (
          <button
            key={shortcut}
            onClick={() => shortcuts.selectShortcut(shortcut)}
          >
            Shortcut: {shortcut}
          </button>
        ))}
      </Section>
      <Section title="Permissions">
        {PERMISSION_NAMES.map(name => (
          <SelectControl
            key={name}
            label={name}
            value={statuses[name]}
            options={['granted', 'denied', 'blocked', 'unavailable']}
            onChange={status => {
              // On a phone this takes a visit to the system settings.
              lifecycle.setState('background');
              permissions.statuses.setState({[name]: status});
              lifecycle.setState('active');
            }}
          />
        ))}
      </Section>
    </>
  );
}
