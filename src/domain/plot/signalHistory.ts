/**
 * The latest `pointCount` points of each channel, oldest first, with NaN before
 * the first sample. A point holds its sample of largest magnitude, so that a
 * brief impact stays visible, or repeats the latest sample if it has none.
 */
export function createSignalHistory(channelCount: number, pointCount: number) {
  const channels = Array.from({length: channelCount}, () =>
    new Float64Array(pointCount).fill(NaN),
  );
  const lastIndex = pointCount - 1;
  let latestValues: readonly number[] = channels.map(() => NaN);
  let isPointEmpty = true;

  return {
    addSample(values: readonly number[]) {
      for (let index = 0; index < channelCount; index++) {
        const value = values[index];
        const pointValue = channels[index][lastIndex];
        if (isPointEmpty || value * value > pointValue * pointValue) {
          channels[index][lastIndex] = value;
        }
      }
      latestValues = values;
      isPointEmpty = false;
    },

    startPoint() {
      for (let index = 0; index < channelCount; index++) {
        channels[index].copyWithin(0, 1);
        channels[index][lastIndex] = latestValues[index];
      }
      isPointEmpty = true;
    },

    getReading: () => channels.map(channel => channel.slice()),
  };
}

/** The history of one value. Its reading grows until it has `maxPointCount` points. */
export function createValueHistory(maxPointCount: number) {
  const history = createSignalHistory(1, maxPointCount);
  let pointCount = 1;

  return {
    addValue: (value: number | null) => history.addSample([value ?? NaN]),
    startPoint() {
      history.startPoint();
      pointCount = Math.min(pointCount + 1, maxPointCount);
    },
    getReading: () => history.getReading()[0].subarray(-pointCount),
  };
}
