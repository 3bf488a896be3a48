import {screen} from '@testing-library/react-native';
import {
  advanceTimers,
  performAccessibilityAction,
  pressButton,
  selectOption,
  typeText,
} from '../helpers/actions';
import {
  findGlyph,
  measureTexts,
  openEditor,
  openFavourites,
} from '../helpers/concert';

const EMPTY_MESSAGE = 'No favourites yet — save one from the editor.';

async function saveAndOpenFavourites() {
  await openEditor();
  await typeText('Banner text', 'GO TEAM');
  await pressButton('Save favourite');
  await pressButton('Favourites');
}

async function playRainbowUpwards() {
  const device = await openEditor();
  await typeText('Banner text', 'HI 🎉');
  await measureTexts();
  await selectOption('Up');
  await selectOption('Rainbow');
  await pressButton('Play');
  return device;
}

it('Acceptance 6: empty Favourites shows its message', async () => {
  await openFavourites([]);

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

it('Acceptance 6: a saved preset appears in Favourites', async () => {
  await saveAndOpenFavourites();

  expect(screen.getByRole('button', {name: 'Load GO TEAM'})).toBeOnTheScreen();
});

// The swipe itself needs layout, so test/e2e/concert.spec.ts performs it.
it('Acceptance 6: deleting the preset empties the list again', async () => {
  await saveAndOpenFavourites();

  await performAccessibilityAction(
    screen.getByRole('button', {name: 'Load GO TEAM'}),
    'delete',
  );

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

it('Acceptance 7: text with emoji scrolls upwards', async () => {
  await playRainbowUpwards();
  const start = findGlyph('🎉');

  await advanceTimers(500);

  expect(findGlyph('🎉').y).toBeLessThan(start.y - 50);
  expect(findGlyph('🎉').x).toBe(start.x);
});

it('Acceptance 7: the rainbow cycles', async () => {
  await playRainbowUpwards();
  const colors = [findGlyph('H').color];

  for (let second = 0; second < 2; second++) {
    await advanceTimers(1000);
    colors.push(findGlyph('H').color);
  }

  expect(colors).toEqual(['#ff3d3d', '#beff3d', '#3dffbe']);
});

it('Acceptance 7: the screen stays awake', async () => {
  const {screenControl} = await playRainbowUpwards();

  expect(screenControl.getState().isKeptAwake).toBe(true);
});
