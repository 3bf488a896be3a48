import {screen} from '@testing-library/react-native';
import {STORAGE_KEYS} from '../../src/storage/storageKeys';
import type {FakeStorage} from '../fakes/fakeStorage';
import {
  performAccessibilityAction,
  pressButton,
  typeText,
} from '../helpers/actions';
import {
  createFavourites,
  getDraftText,
  openEditor,
  openFavourites,
  PLAIN_BANNER,
} from '../helpers/concert';

function getStoredNames({items}: FakeStorage): string[] {
  return JSON.parse(items.get(STORAGE_KEYS.favourites)).data.map(
    ({name}) => name,
  );
}

const deleteFavourite = (name: string) =>
  performAccessibilityAction(
    screen.getByRole('button', {name: `Load ${name}`}),
    'delete',
  );

describe('saving', () => {
  it('keeps the preset in the list, with a notice, when the write fails', async () => {
    const {storage} = await openEditor();
    storage.failsWrites = true;

    await pressButton('Save favourite');
    await pressButton('Favourites');

    expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Load HELLO'})).toBeOnTheScreen();
  });

  it('refuses the 101st preset and overwrites none', async () => {
    const favourites = createFavourites(100);
    const {storage} = await openEditor({}, {favourites});

    await pressButton('Save favourite');

    expect(screen.getByText(/^You have 100 favourites/)).toBeOnTheScreen();
    expect(getStoredNames(storage)).toEqual(favourites.map(({name}) => name));
  });

  it('respects the limit when the first read of the list failed', async () => {
    const {storage} = await openEditor(
      {},
      {
        favourites: createFavourites(100),
        prepare: device => (device.storage.failsReads = true),
      },
    );
    storage.failsReads = false;

    await pressButton('Save favourite');

    expect(getStoredNames(storage)).toHaveLength(100);
    expect(getStoredNames(storage)).toContain('SONG 100');
  });

  it('stores an unchanged banner once', async () => {
    const {storage} = await openEditor();

    await pressButton('Save favourite');
    await pressButton('Save favourite');

    expect(getStoredNames(storage)).toEqual(['HELLO']);
  });
});

describe('the list', () => {
  it('loads the other 99 presets when one is corrupt', async () => {
    const favourites: unknown[] = createFavourites(100);
    favourites[1] = {id: 7, text: null};

    await openFavourites(favourites);

    expect(screen.getByText('99 of 100')).toBeOnTheScreen();
  });

  it('loads a tapped preset into the editor', async () => {
    await openFavourites(
      createFavourites(2, {...PLAIN_BANNER, direction: 'down'}),
    );

    await pressButton('Load SONG 2');

    expect(getDraftText()).toBe('SONG 2');
    expect(screen.getByRole('radio', {name: 'Down'})).toBeChecked();
  });

  it('returns a deleted preset to its position with Undo', async () => {
    const {storage} = await openFavourites(createFavourites(3));
    await deleteFavourite('SONG 2');
    expect(getStoredNames(storage)).toEqual(['SONG 1', 'SONG 3']);

    await pressButton('Undo');

    expect(getStoredNames(storage)).toEqual(['SONG 1', 'SONG 2', 'SONG 3']);
  });
});

describe('renaming', () => {
  it.each([
    ['  Finale ', 'Finale'],
    ['🎸'.repeat(41), '🎸'.repeat(40)],
  ])('stores %j trimmed to 40 graphemes', async (typedName, expectedName) => {
    const {storage} = await openFavourites(createFavourites(1));
    await pressButton('Rename SONG 1');

    await typeText('Name', typedName);
    await pressButton('Save name');

    expect(getStoredNames(storage)).toEqual([expectedName]);
  });

  it('asks for a name instead of saving a blank one', async () => {
    await openFavourites(createFavourites(1));
    await pressButton('Rename SONG 1');

    await typeText('Name', ' ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save name'})).toBeDisabled();
  });
});
