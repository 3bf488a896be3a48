import {colord} from 'colord';

export type AccentName =
  'amber' | 'violet' | 'red' | 'teal' | 'green' | 'blue' | 'yellow' | 'orange';

export interface Accent {
  /** Background of filled controls, under `colors.onAccent`. */
  fill: string;
  /** Text, icons and strokes. */
  foreground: string;
  /** Opaque background of a selected control. */
  tint: string;
  outline: string;
}

interface Colors {
  background: string;
  card: string;
  control: string;
  outline: string;
  /** Tracks and ticks that must stay visible on `card`. */
  track: string;
  thumb: string;
  primary: string;
  supporting: string;
  caption: string;
  onAccent: string;
  backdrop: string;
  shadow: string;
}

export interface Theme {
  isDark: boolean;
  colors: Colors;
  accents: Record<AccentName, Accent>;
}

/** Composites `color` at `opacity` over an opaque `background`, in sRGB. */
function compositeColor(color: string, opacity: number, background: string) {
  const top = colord(color).toRgb();
  const bottom = colord(background).toRgb();
  const mixChannel = (channel: 'r' | 'g' | 'b') =>
    top[channel] * opacity + bottom[channel] * (1 - opacity);
  return colord({
    r: mixChannel('r'),
    g: mixChannel('g'),
    b: mixChannel('b'),
  }).toHex();
}

/** `uniformFill` replaces the colour of every accent. */
function createTheme(
  isDark: boolean,
  colors: Colors,
  uniformFill?: string,
): Theme {
  function createAccent(defaultFill: string, lightForeground: string): Accent {
    const fill = uniformFill ?? defaultFill;
    return {
      fill,
      foreground: isDark ? fill : lightForeground,
      tint: compositeColor(fill, isDark ? 0.14 : 0.22, colors.card),
      outline: compositeColor(fill, isDark ? 0.45 : 0.9, colors.card),
    };
  }

  return {
    isDark,
    colors,
    accents: {
      amber: createAccent('#ffb938', '#925500'),
      violet: createAccent('#a58bff', '#6240e0'),
      red: createAccent('#ff6470', '#c02433'),
      teal: createAccent('#3fd8c2', '#04705f'),
      green: createAccent('#4fd98f', '#12733f'),
      blue: createAccent('#66aaff', '#1a62c9'),
      yellow: createAccent('#ffd84d', '#7a6000'),
      orange: createAccent('#ff9a3d', '#a34700'),
    },
  };
}

export const darkTheme = createTheme(true, {
  background: '#0a0c11',
  card: '#12151d',
  control: '#1a1e29',
  outline: '#272d3a',
  track: '#2d3443',
  thumb: '#ffffff',
  primary: '#f4f6fb',
  supporting: '#a9b1c0',
  caption: '#858ea0',
  onAccent: '#0a0c11',
  backdrop: '#030408c7',
  shadow: '#00000080',
});

export const lightTheme = createTheme(false, {
  background: '#f3f4f8',
  card: '#ffffff',
  control: '#eaecf2',
  outline: '#dcdfe8',
  track: '#d3d7e2',
  thumb: '#ffffff',
  primary: '#12151d',
  supporting: '#4a5263',
  caption: '#626b7c',
  onAccent: '#0a0c11',
  backdrop: '#12151d73',
  shadow: '#12151d2e',
});

/** Has no green or blue component. It covers the whole app during red light. */
export const nightTheme = createTheme(
  true,
  {
    background: '#000000',
    card: '#0c0000',
    control: '#1c0000',
    outline: '#400000',
    track: '#4d0000',
    thumb: '#ff0000',
    primary: '#ff0000',
    supporting: '#ff0000',
    caption: '#ff0000',
    onAccent: '#000000',
    backdrop: '#000000c7',
    shadow: '#00000080',
  },
  '#ff0000',
);
