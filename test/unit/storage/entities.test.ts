import fc from 'fast-check';
import {calibrationEntity} from '../../../src/storage/calibration';
import {
  concertDraftEntity,
  favouritesEntity,
} from '../../../src/storage/concert';
import {
  customMessagesEntity,
  morseDraftEntity,
} from '../../../src/storage/morseMessages';
import {settingsEntity} from '../../../src/storage/settings';
import {deserializeEntity} from '../../../src/storage/storedEntity';
import {toolPreferencesEntity} from '../../../src/storage/toolPreferences';
import storedData from '../../fixtures/storageVersion1.json';

const RECORD_ENTITIES = [
  settingsEntity,
  concertDraftEntity,
  morseDraftEntity,
  calibrationEntity,
  toolPreferencesEntity,
];
const LIST_ENTITIES = [favouritesEntity, customMessagesEntity];

/** Has the wrong type or is out of range for every stored field. */
const invalidValueArbitrary = fc.oneof(
  fc.constantFrom(null, [], [7]),
  fc.dictionary(fc.string(), fc.jsonValue()),
  fc.integer({min: 1_000_000}),
  fc.integer({max: -1000}),
);

const loadData = (entity, data) =>
  deserializeEntity(entity, JSON.stringify({version: 1, data}));

it.each([...RECORD_ENTITIES, ...LIST_ENTITIES])(
  'opens version 1 of $key whole',
  entity => {
    const {data} = storedData[entity.key];

    expect(loadData(entity, data)).toMatchObject(data);
  },
);

it.each(RECORD_ENTITIES)('replaces only the invalid field of $key', entity => {
  const {data} = storedData[entity.key];
  const defaults = deserializeEntity(entity, null);

  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(data)),
      invalidValueArbitrary,
      (fieldName, invalidValue) => {
        expect(
          loadData(entity, {...data, [fieldName]: invalidValue}),
        ).toMatchObject({...data, [fieldName]: defaults[fieldName]});
      },
    ),
  );
});

it.each(LIST_ENTITIES)('drops only the invalid item of $key', entity => {
  const {data} = storedData[entity.key];

  fc.assert(
    fc.property(invalidValueArbitrary, invalidItem => {
      expect(loadData(entity, [invalidItem, ...data])).toMatchObject(data);
    }),
  );
});
