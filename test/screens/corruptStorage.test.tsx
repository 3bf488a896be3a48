import {screen} from '@testing-library/react-native';
import fc from 'fast-check';
import storedData from '../fixtures/storageVersion1.json';
import {openTab} from '../helpers/actions';
import {renderApp} from '../helpers/renderApp';
import {openTool} from '../helpers/tools';

function createCorruptJsonArbitrary({data}) {
  const fieldNames = Object.keys(Array.isArray(data) ? data[0] : data);
  const record = fc.dictionary(fc.constantFrom(...fieldNames), fc.jsonValue());
  const envelope = fc.record({
    version: fc.constant(1),
    data: fc.oneof(record, fc.array(record), fc.jsonValue()),
  });
  return fc.oneof(fc.string(), fc.json(), {
    arbitrary: envelope.map(value => JSON.stringify(value)),
    weight: 3,
  });
}

const corruptItemsArbitrary = fc.record(
  Object.fromEntries(
    Object.entries(storedData).map(([key, envelope]) => [
      key,
      createCorruptJsonArbitrary(envelope),
    ]),
  ),
);

it('starts and opens every stored entity, whatever each key holds', () =>
  fc.assert(
    fc.asyncProperty(corruptItemsArbitrary, async items => {
      await renderApp({
        prepare: ({storage}) =>
          Object.entries(items).forEach(([key, json]) =>
            storage.items.set(key, json),
          ),
      });

      await openTab('Concert');
      await openTab('Emergency');
      await openTool('Metal Detector');

      expect(
        screen.getByRole('heading', {name: 'Metal Detector'}),
      ).toBeOnTheScreen();
      screen.unmount();
    }),
    {numRuns: 8},
  ));
