import {Platform} from 'react-native';
import type Sound from 'react-native-sound';
import type {BeepPort} from '../ports/BeepPort';

/** Both native projects bundle it from src/assets/sounds/raw. */
const BEEP_FILE_NAME = 'beep.wav';
/** On iOS the library replays a loaded sound at every audio route change. */
const RELEASE_TIMEOUT_MS = 1000;

function loadBeep(onLoad: (error: unknown) => void): Sound {
  // Evaluating the library calls native code, so launch does not import it.
  const Player: typeof Sound = require('react-native-sound').default;
  // Both categories play at the media volume without pausing other apps.
  if (Platform.OS === 'ios') {
    Player.setCategory('Ambient');
  } else {
    Player.setCategory('Playback', true);
  }
  return new Player(BEEP_FILE_NAME, Player.MAIN_BUNDLE, onLoad);
}

export function createBeep(): BeepPort {
  let beep: Sound | null = null;
  let releaseTimeout: ReturnType<typeof setTimeout> | undefined;

  function releaseBeep() {
    beep?.release();
    beep = null;
  }

  function playLoadedBeep() {
    beep?.play();
    clearTimeout(releaseTimeout);
    releaseTimeout = setTimeout(releaseBeep, RELEASE_TIMEOUT_MS);
  }

  function handleLoad(error: unknown) {
    if (error) {
      console.warn(`Loading ${BEEP_FILE_NAME} failed`, error);
      beep = null;
    } else {
      playLoadedBeep();
    }
  }

  return {
    play() {
      if (beep === null) {
        beep = loadBeep(handleLoad);
      } else if (beep.isLoaded()) {
        playLoadedBeep();
      }
    },
  };
}
