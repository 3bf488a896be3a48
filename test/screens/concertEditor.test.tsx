import {screen} from '@testing-library/react-native';
import {
  advanceTimers,
  openTab,
  performAccessibilityAction,
  pressButton,
  selectOption,
  setSlider,
  toggleSwitch,
  typeText,
} from '../helpers/actions';
import {
  findGlyph,
  getBanner,
  getDraftText,
  openEditor,
} from '../helpers/concert';
import {restartApp} from '../helpers/renderApp';

const FAMILY = '👨‍👩‍👧‍👦';

describe('text', () => {
  it.each([
    ['121 family emoji', FAMILY.repeat(121), FAMILY.repeat(120)],
    ['1 MB of text', 'x'.repeat(2 ** 20), 'x'.repeat(120)],
  ])(
    'keeps 120 whole graphemes of %s, with a notice',
    async (_, pastedText, expectedText) => {
      await openEditor();

      await typeText('Banner text', pastedText);

      expect(getDraftText()).toBe(expectedText);
      expect(screen.getByText('120/120')).toBeOnTheScreen();
      expect(
        screen.getByText('Shortened to the limit of 120 characters.'),
      ).toBeOnTheScreen();
    },
  );

  it.each(['', ' \u200b '])('disables every action for %j', async text => {
    await openEditor();

    await typeText('Banner text', text);

    for (const name of ['Play', 'Preview', 'Save favourite']) {
      expect(screen.getByRole('button', {name})).toBeDisabled();
    }
  });

  it('keeps the draft after leaving the tab and restarting', async () => {
    const device = await openEditor();
    await typeText('Banner text', 'ROW 12');
    await setSlider('Speed', 9);
    await openTab('Light');

    await restartApp(device);
    await openTab('Concert');

    expect(getDraftText()).toBe('ROW 12');
    expect(
      screen.getByRole('adjustable', {name: 'Speed'}),
    ).toHaveAccessibilityValue({text: '9 of 10'});
  });
});

describe('templates', () => {
  it('offers 12', async () => {
    await openEditor();

    expect(screen.getAllByLabelText(/^Template: /)).toHaveLength(12);
  });

  it('copies the text and look, and keeps beat sync', async () => {
    await openEditor({beatSync: true});

    await pressButton('Template: WE LOVE YOU ❤️');

    expect(getDraftText()).toBe('WE LOVE YOU ❤️');
    expect(screen.getByRole('radio', {name: 'Pulse'})).toBeChecked();
    expect(screen.getByRole('switch', {name: 'Beat sync'})).toBeChecked();
  });

  it('restores the typed text with Undo after several templates', async () => {
    await openEditor({text: 'MY WORDS'});
    await pressButton('Template: WE LOVE YOU ❤️');
    await pressButton('Template: SETLIST PLEASE 🙏');

    await pressButton('Undo');

    expect(getDraftText()).toBe('MY WORDS');
  });
});

describe('colours', () => {
  it('draws a gradient of three picked colours', async () => {
    await openEditor({text: 'ABC', colors: ['#ff0000', '#00ff00']});

    await selectOption('Gradient');
    await pressButton('Add third colour');
    await selectOption('Third colour');
    await selectOption('White');
    await pressButton('Done');

    expect([...'ABC'].map(letter => findGlyph(letter).color)).toEqual([
      '#ff0000',
      '#00ff00',
      '#ffffff',
    ]);
  });

  it('gives a hint once a dark colour is in use', async () => {
    await openEditor({colors: ['#ffffff', '#101060']});
    expect(screen.queryByText('Hard to read on black')).toBeNull();

    await selectOption('Gradient');

    expect(screen.getByText('Hard to read on black')).toBeOnTheScreen();
  });

  it('announces once that the colour in the picker has become too dark', async () => {
    const {accessibility} = await openEditor({colors: ['#808080']});
    await selectOption('Text colour');
    const slider = screen.getByLabelText('Colour brightness');

    for (let stepIndex = 0; stepIndex < 30; stepIndex++) {
      await performAccessibilityAction(slider, 'decrement');
    }

    expect(screen.getByText('Too dark to read')).toBeOnTheScreen();
    expect(accessibility.announcements).toEqual([
      'Text colour',
      'Hard to read on black',
    ]);
  });
});

describe('live preview', () => {
  it('scrolls while the tab has the focus', async () => {
    await openEditor();
    const start = findGlyph('E');

    await advanceTimers(300);

    expect(findGlyph('E').x).toBeLessThan(start.x);
  });

  it('stops when the tab loses the focus', async () => {
    await openEditor();
    const preview = getBanner();
    await openTab('Light');
    const start = findGlyph('E', preview);

    await advanceTimers(300);

    expect(findGlyph('E', preview)).toEqual(start);
  });

  it('holds still text in place', async () => {
    await openEditor();
    await toggleSwitch('Still text');
    const start = findGlyph('E');

    await advanceTimers(300);

    expect(findGlyph('E')).toEqual(start);
  });
});

it.each([
  ['Text size', 'fontSize', 120],
  ['Intensity', 'effectIntensity', 0.25],
  ['Sensitivity', 'sensitivity', 0.8],
])(
  'stores the %s slider in the draft’s %s',
  async (label, fieldName, value) => {
    const {storage} = await openEditor({effect: 'pulse', beatSync: true});

    await setSlider(label, value);

    const {data} = JSON.parse(storage.items.get('candela.concertDraft'));
    expect(data[fieldName]).toBe(value);
  },
);
