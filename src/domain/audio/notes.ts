import {formatSignedNumber} from '../text/formatNumber';

const A4_HZ = 440;
const A4_MIDI_NOTE = 69;
const NOTE_NAMES = 'C C♯ D D♯ E F F♯ G G♯ A A♯ B'.split(' ');
const SEMITONES_PER_OCTAVE = NOTE_NAMES.length;
const CENTS_PER_SEMITONE = 100;
/** About the smallest difference in pitch that a listener notices. */
const IN_TUNE_TOLERANCE_CENTS = 5;

export const MAX_OFFSET_CENTS = CENTS_PER_SEMITONE / 2;

export interface Note {
  letter: string;
  /** "♯", or empty for a natural note. */
  accidental: string;
  /** Middle C starts octave 4. */
  octave: number;
  /** A whole number from -50 (flat) to 50 (sharp). */
  offsetCents: number;
  isInTune: boolean;
}

/** Uses equal temperament with A4 at 440 Hz. */
export function findNearestNote(frequencyHz: number): Note {
  const exactMidiNote =
    A4_MIDI_NOTE + SEMITONES_PER_OCTAVE * Math.log2(frequencyHz / A4_HZ);
  const midiNote = Math.round(exactMidiNote);
  const offsetCents =
    Math.round(exactMidiNote * CENTS_PER_SEMITONE) -
    midiNote * CENTS_PER_SEMITONE;
  const [letter, accidental = ''] = NOTE_NAMES[midiNote % SEMITONES_PER_OCTAVE];
  return {
    letter,
    accidental,
    octave: Math.floor(midiNote / SEMITONES_PER_OCTAVE) - 1,
    offsetCents,
    isInTune: Math.abs(offsetCents) <= IN_TUNE_TOLERANCE_CENTS,
  };
}

export function formatCents(offsetCents: number): string {
  const unit = Math.abs(offsetCents) === 1 ? 'cent' : 'cents';
  return `${formatSignedNumber(offsetCents)} ${unit}`;
}

/** Formats as "A4, +6 cents". */
export function formatPitch(frequencyHz: number): string {
  const {letter, accidental, octave, offsetCents} =
    findNearestNote(frequencyHz);
  return `${letter}${accidental}${octave}, ${formatCents(offsetCents)}`;
}
