import {screen} from '@testing-library/react-native';
import {pressButton, toggleSwitch} from '../helpers/actions';
import {createForce} from '../helpers/motionSignals';
import {openMotionTool} from '../helpers/motionTools';
import {getPlottedLines} from '../helpers/plots';
import {expectLabel} from '../helpers/renderTool';

describe('pause', () => {
  async function pauseGForce() {
    const device = await openMotionTool('G-Force');
    await device.emitSignal(createForce(1));
    expect(device.screenControl.getState().isKeptAwake).toBe(true);
    await pressButton('Pause');
    return device;
  }

  it('freezes the reading', async () => {
    const {emitSignal} = await pauseGForce();

    await emitSignal(createForce(2));

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expectLabel('Z: +1.00 g');
  });

  it('releases the sensor and the screen', async () => {
    const {sensors, screenControl} = await pauseGForce();

    expect(sensors.streams.size).toBe(0);
    expect(screenControl.getState().isKeptAwake).toBe(false);
  });

  it('ends with Resume', async () => {
    const {emitSignal} = await pauseGForce();

    await pressButton('Resume');
    await emitSignal(createForce(2));

    expectLabel('Z: +2.00 g');
  });
});

describe('plot', () => {
  it('widens its automatic scale while an impact is visible', async () => {
    const {emitSignal} = await openMotionTool('G-Force');

    await emitSignal(createForce(8), {durationMs: 5});
    await emitSignal(createForce(1));
    expect(screen.getByText('Auto ±10 g')).toBeOnTheScreen();
    await emitSignal(createForce(1), {durationMs: 5000});

    expect(screen.getByText('Auto ±2 g')).toBeOnTheScreen();
  });

  it('keeps a fixed scale through an impact', async () => {
    const {emitSignal} = await openMotionTool('G-Force');
    await emitSignal(createForce(1));

    await pressButton('Scale: Auto ±2 g');
    await emitSignal(createForce(8));

    expect(screen.getByText('Fixed ±0.5 g')).toBeOnTheScreen();
  });

  it('returns to the automatic scale after the last fixed one', async () => {
    const {emitSignal} = await openMotionTool('G-Force');
    await emitSignal(createForce(1));

    for (const scale of [
      'Auto ±2',
      'Fixed ±0.5',
      'Fixed ±2',
      'Fixed ±5',
      'Fixed ±20',
    ]) {
      await pressButton(`Scale: ${scale} g`);
    }

    expect(screen.getByText('Auto ±2 g')).toBeOnTheScreen();
  });

  it('hides an axis that is switched off', async () => {
    const {emitSignal} = await openMotionTool('G-Force');
    await emitSignal(createForce(1));
    expect(getPlottedLines()).toHaveLength(3);

    await toggleSwitch('Plot Y');

    expect(getPlottedLines()).toHaveLength(2);
  });
});
