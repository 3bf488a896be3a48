import type {Theme} from './themes';

const darkColors = {
  bands: {
    safe: '#4fd98f',
    loud: '#ffd84d',
    harmful: '#ff9a3d',
    dangerous: '#ff6470',
  },
  /** From the lowest frequency to the highest. */
  spectrum: ['#5cd9ff', '#6470ff', '#c468ff'],
};

/** Darker than the accents' fills, which are faint as thin shapes on white. */
const lightColors: typeof darkColors = {
  bands: {
    safe: '#17a05c',
    loud: '#d9a300',
    harmful: '#e8700a',
    dangerous: '#dc3545',
  },
  spectrum: ['#1498c9', '#4a55e8', '#a53fe8'],
};

export function getAudioColors({isDark}: Theme) {
  return isDark ? darkColors : lightColors;
}
