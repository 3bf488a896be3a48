import {screen} from '@testing-library/react-native';
import {
  advanceTimers,
  openTab,
  pressButton,
  selectOption,
  setSlider,
  toggleSwitch,
} from '../helpers/actions';
import {openEmergency, sendMessage, typeMessage} from '../helpers/emergency';

const AT_12_WPM = {settings: {morseWpm: 12}};
const ONCE_AT_12_WPM = {...AT_12_WPM, morseDraft: {isRepeating: false}};

function countGaps(torch, gapMs) {
  return torch
    .getDurationsMs()
    .filter((durationMs, index) => index % 2 === 1 && durationMs === gapMs)
    .length;
}

describe('timing', () => {
  it('repeats PARIS every 5,000 ms at 12 WPM', async () => {
    const {torch} = await openEmergency(AT_12_WPM);

    await sendMessage('PARIS');
    await advanceTimers(10_000);

    // PARIS has 14 flashes, so a cycle has 28 transitions.
    const timesMs = torch.transitionTimesMs;
    expect([timesMs[28] - timesMs[0], timesMs[56] - timesMs[28]]).toEqual([
      5000, 5000,
    ]);
  });

  it('sends SSIII as 12 flashes with four letter gaps in 3,100 ms', async () => {
    const {torch} = await openEmergency(ONCE_AT_12_WPM);

    await sendMessage('SSIII');
    await advanceTimers(10_000);

    expect(torch.transitionTimesMs).toHaveLength(24);
    expect(countGaps(torch, 300)).toBe(4);
    expect(torch.transitionTimesMs[23] - torch.transitionTimesMs[0]).toBe(3100);
  });

  it('shows the duration before sending', async () => {
    await openEmergency(AT_12_WPM);

    await typeMessage('SSIII');

    expect(screen.getByText('3.1 s')).toBeOnTheScreen();
  });

  it('ends when Repeat is turned off while sending', async () => {
    const {screenControl} = await openEmergency(AT_12_WPM);
    await sendMessage('HI');

    await toggleSwitch('Repeat');
    await advanceTimers(1300);

    expect(screen.getByRole('button', {name: 'Send message'})).toBeEnabled();
    expect(screenControl.getState().isKeptAwake).toBe(false);
  });
});

describe('typed text', () => {
  it('sends "  café   2 " as CAFE 2 with one word gap', async () => {
    const {torch} = await openEmergency(ONCE_AT_12_WPM);

    await sendMessage('  café   2 ');
    await advanceTimers(10_000);

    expect(
      screen.getAllByText(/^\w$/).map(letter => letter.props.children),
    ).toEqual(['C', 'A', 'F', 'E', '2']);
    expect(countGaps(torch, 700)).toBe(1);
  });

  it('names the characters of -33.9 that it drops, before sending', async () => {
    await openEmergency();

    await typeMessage('-33.9');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^“-” “\.” will be left out/,
    );
  });

  it('disables sending with the reason when nothing is supported', async () => {
    await openEmergency();

    await typeMessage('救命!');

    expect(screen.getByRole('button', {name: 'Send message'})).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/^Nothing to send/);
  });

  it('keeps 60 characters of a 1 MB paste, with a notice', async () => {
    await openEmergency();

    await typeMessage('A'.repeat(1_000_000));

    expect(screen.getByText('60/60')).toBeOnTheScreen();
    expect(screen.getByText(/limit of 60 characters/)).toBeOnTheScreen();
  });
});

describe('fast flashing', () => {
  it.each([
    [7, 0],
    [8, 1],
  ])('at %i WPM shows %i caption warning', async (wpm, expectedCount) => {
    await openEmergency();

    await setSlider('Speed', wpm);

    expect(screen.queryAllByText(/Fast flashing/)).toHaveLength(expectedCount);
  });

  it('flashes the screen above 7 WPM only after the warning is accepted', async () => {
    await openEmergency({...AT_12_WPM, hasTorch: false});
    await sendMessage('HI');
    expect(
      screen.queryByTestId('light-fill', {includeHiddenElements: true}),
    ).toBeNull();

    await pressButton('I understand');

    expect(screen.getByText(/^12 WPM/)).toBeOnTheScreen();
  });
});

describe('during SOS', () => {
  it.each([
    ['Keep sending SOS', 'Stop SOS'],
    ['Stop SOS and continue', 'Stop message'],
  ])(
    'asks first, and after "%s" offers "%s"',
    async (answer, expectedButton) => {
      await openEmergency();
      await pressButton('Send SOS');
      await sendMessage('HI');

      await pressButton(answer);

      expect(
        screen.getByRole('button', {name: expectedButton}),
      ).toBeOnTheScreen();
    },
  );
});

it('shows the battery level and charging state', async () => {
  await openEmergency({battery: {levelPercent: 42, isCharging: true}});

  expect(screen.getByText('42% · Charging')).toBeOnTheScreen();
});

it('says that locking the phone stops the signal', async () => {
  await openEmergency();

  expect(
    screen.getByText('Locking the phone stops the signal.'),
  ).toBeOnTheScreen();
});

it('keeps a message’s timer when Repeat is toggled', async () => {
  await openEmergency();
  await sendMessage('HELP');
  await openTab('Light');
  await pressButton('Timer off');
  await selectOption('5 min');
  await openTab('Emergency');

  await toggleSwitch('Repeat');

  expect(screen.getByText('Morse signal is on · 5:00')).toBeOnTheScreen();
});
