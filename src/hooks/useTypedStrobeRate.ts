import {useState} from 'react';
import {
  clampFrequencyHz,
  MAX_STROBE_HZ,
  MIN_STROBE_HZ,
  parseFrequencyHz,
} from '../domain/light/strobe';
import {useSetting} from './useSetting';

const RANGE_TEXT = `${MIN_STROBE_HZ} to ${MAX_STROBE_HZ}`;

/** The strobe rate, with typed text that takes effect only when committed. */
export function useTypedStrobeRate() {
  const [frequencyHz, setFrequencyHz] = useSetting('strobeHz');
  const [typedText, setTypedText] = useState<string | null>(null);
  const [message, setMessage] = useState<string | null>(null);

  function changeFrequency(requestedHz: number) {
    const isInRange =
      requestedHz >= MIN_STROBE_HZ && requestedHz <= MAX_STROBE_HZ;
    setFrequencyHz(clampFrequencyHz(requestedHz));
    setMessage(isInRange ? null : `The strobe runs from ${RANGE_TEXT} Hz.`);
    setTypedText(null);
  }

  function commitText() {
    if (typedText === null) {
      return;
    }
    const requestedHz = parseFrequencyHz(typedText);
    if (requestedHz === null) {
      setMessage(`Enter a number from ${RANGE_TEXT}.`);
      setTypedText(null);
    } else {
      changeFrequency(requestedHz);
    }
  }

  return {
    frequencyHz,
    text: typedText ?? String(frequencyHz),
    message,
    changeFrequency,
    changeText: setTypedText,
    commitText,
  };
}

export type TypedStrobeRate = ReturnType<typeof useTypedStrobeRate>;
