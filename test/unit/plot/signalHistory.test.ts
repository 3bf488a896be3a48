import {createValueHistory} from '../../../src/domain/plot/signalHistory';

it.each([
  ['grows from its first value', [5], [5, 5]],
  ['keeps its newest points', [1, 2, 3, 4], [2, 3, 4, 4]],
  ['records null as a gap', [1, null, 3], [1, NaN, 3, 3]],
])('a value history %s', (_, values, expectedPoints) => {
  const history = createValueHistory(4);

  for (const value of values) {
    history.addValue(value);
    history.startPoint();
  }

  expect([...history.getReading()]).toEqual(expectedPoints);
});
