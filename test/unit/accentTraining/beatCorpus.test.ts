import {convertToPcm, extractClip} from '../../../scripts/beatCorpus/clips';
import {mixNoise} from '../../../scripts/beatCorpus/room';
import {readSongs} from '../../../scripts/beatCorpus/songs';

describe('song list', () => {
  it('has no package in both splits', () => {
    const listPackages = (split: string) =>
      readSongs()
        .filter(song => song.split === split)
        .map(song => song.package);
    const testPackages = new Set(listPackages('test'));

    expect(
      listPackages('train').filter(name => testPackages.has(name)),
    ).toEqual([]);
  });

  it('has labels for the whole of each excerpt', () => {
    expect(
      readSongs().filter(song => song.excerptStartSec + 30 > song.durationSec),
    ).toEqual([]);
  });
});

describe('extractClip', () => {
  const recording = {
    samples: new Float32Array(4 * 44_100).map((_, index) => index),
    beatTimesSec: [0.25, 1, 1.75, 2.5, 3.25],
  };

  it('interpolates the samples at the new speed', () => {
    const {samples} = extractClip(recording, 1, 1, 1.5);

    expect([...samples.subarray(0, 3)]).toEqual([44_100, 44_101.5, 44_103]);
  });

  it("converts the beats within the clip to the clip's time", () => {
    expect(extractClip(recording, 1, 1, 1.5).beatTimesSec).toEqual([0, 0.5]);
  });
});

describe('convertToPcm', () => {
  it('scales the peak to -1 dBFS', () => {
    expect([...convertToPcm(Float32Array.of(1, -4))]).toEqual([7300, -29_200]);
  });
});

describe('mixNoise', () => {
  it('adds noise at a tenth of the RMS for 20 dB', () => {
    const mix = mixNoise(Float32Array.of(10, 10), Float32Array.of(4, -4), 20);

    expect([...mix]).toEqual([11, 9]);
  });
});
