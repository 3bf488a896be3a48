import {settingsEntity} from '../../../src/storage/settings';
import {createNoticeStore} from '../../../src/stores/noticeStore';
import {createPersistence} from '../../../src/stores/persistence';
import {FakeStorage} from '../../fakes/fakeStorage';

const KEY = 'candela.settings';
const BACKUP_KEY = 'candela.settings.backup';
const DARK_THEME_JSON = '{"version":1,"data":{"theme":"dark"}}';

const flushOperations = () => jest.advanceTimersByTimeAsync(1000);
const readStoredJson = storage => JSON.parse(storage.items.get(KEY));

function openSettings(storedJson, storageOptions = {}) {
  const storage = Object.assign(new FakeStorage(), storageOptions);
  storage.items.set(KEY, storedJson);
  const notices = createNoticeStore();
  const persistence = createPersistence(storage, notices);
  return {
    storage,
    notices,
    persistence,
    settings: persistence.openStore(settingsEntity),
  };
}

it('stores a value with its format version', async () => {
  const {settings, storage} = openSettings(DARK_THEME_JSON);
  await flushOperations();

  settings.merge({morseWpm: 9});
  await flushOperations();

  expect(readStoredJson(storage)).toMatchObject({
    version: 1,
    data: {morseWpm: 9},
  });
});

it('combines an update made during loading with the stored value', async () => {
  const {settings} = openSettings(DARK_THEME_JSON);

  settings.merge({morseWpm: 9});
  await flushOperations();

  expect(settings.getValue()).toMatchObject({theme: 'dark', morseWpm: 9});
});

it('writes a burst of updates once', async () => {
  const {settings, storage} = openSettings(DARK_THEME_JSON);
  const setItem = jest.spyOn(storage, 'setItem');

  [7, 8, 9].forEach(morseWpm => settings.merge({morseWpm}));
  await flushOperations();

  expect(setItem.mock.calls.filter(([key]) => key === KEY)).toHaveLength(1);
});

it('backs up corrupt JSON before overwriting it', async () => {
  const {settings, storage} = openSettings('{"version":1,"da');

  settings.merge({morseWpm: 9});
  await flushOperations();

  expect(storage.items.get(BACKUP_KEY)).toBe('{"version":1,"da');
});

it('keeps the value and shows a notice when a write fails', async () => {
  const {settings, notices} = openSettings(DARK_THEME_JSON, {
    failsWrites: true,
  });

  settings.merge({morseWpm: 9});
  await flushOperations();

  expect(settings.getValue().morseWpm).toBe(9);
  expect(notices.getState().notices[0].message).toMatch(/^Couldn’t save/);
});

describe('when reading fails', () => {
  it('loads the defaults', async () => {
    const {settings} = openSettings(DARK_THEME_JSON, {failsReads: true});

    await flushOperations();

    expect(settings.getState()).toMatchObject({
      isLoaded: true,
      value: {theme: 'system'},
    });
  });

  it('does not overwrite the unread value', async () => {
    const {settings, storage} = openSettings(DARK_THEME_JSON, {
      failsReads: true,
    });

    settings.merge({morseWpm: 9});
    await flushOperations();

    expect(storage.items.get(KEY)).toBe(DARK_THEME_JSON);
  });

  it('loses neither stored nor new data once reading recovers', async () => {
    const {settings, storage} = openSettings(DARK_THEME_JSON, {
      failsReads: true,
    });
    settings.merge({morseWpm: 9});
    await flushOperations();

    storage.failsReads = false;
    settings.merge({torchLevel: 2});
    await flushOperations();

    expect(readStoredJson(storage).data).toMatchObject({
      theme: 'dark',
      morseWpm: 9,
      torchLevel: 2,
    });
  });
});

describe('deleteAll', () => {
  it('removes backups and entities that were never opened', async () => {
    const {persistence, storage} = openSettings(DARK_THEME_JSON);
    storage.items.set(BACKUP_KEY, '{').set('candela.favourites', '[]');

    await persistence.deleteAll();

    expect([...storage.items]).toEqual([]);
  });

  it('discards a read in progress', async () => {
    const {persistence, settings} = openSettings(DARK_THEME_JSON);
    await Promise.resolve();

    await persistence.deleteAll();

    expect(settings.getValue().theme).toBe('system');
  });
});
