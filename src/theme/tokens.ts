import {Platform, type TextStyle} from 'react-native';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radius = {
  control: 12,
  button: 16,
  card: 18,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  header: 60,
  icon: 20,
  /** Content is centred at this width on tablets. */
  maxContentWidth: 560,
} as const;

/** Inter is bundled for Android, where vendors replace the system typeface. */
export const fontFamily = Platform.select({ios: 'System', default: 'Inter'});

export const typography = {
  reading: {
    fontSize: 64,
    lineHeight: 74,
    fontWeight: '300',
    letterSpacing: -2,
    fontVariant: ['tabular-nums'],
  },
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.5},
  heading: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '600',
    letterSpacing: -0.3,
  },
  value: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
  },
  subheading: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '600',
    letterSpacing: -0.2,
  },
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  bodyStrong: {
    fontSize: 15,
    lineHeight: 21,
    fontWeight: '600',
    letterSpacing: -0.1,
  },
  supporting: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  supportingStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  caption: {fontSize: 11, lineHeight: 15, fontWeight: '400'},
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '600',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/** Colours that are the same in every theme. */
export const fixedColors = {
  black: '#000000',
  white: '#ffffff',
  transparent: 'transparent',
  nightRed: '#ff0000',
  lampHighlight: '#fff6dc',
  lampMidtone: '#ffd164',
  lampIcon: '#3a2600',
  sosHighlight: '#ea3f4d',
  sosShade: '#c81e30',
  rainbow: ['#ff0000', '#ffff00', '#00ff00', '#00ffff', '#0000ff', '#ff00ff'],
} as const;

export const colorSwatches = {
  white: {name: 'White', color: '#ffffff'},
  warmWhite: {name: 'Warm white', color: '#ffd9a0'},
  red: {name: 'Red', color: '#ff4545'},
  yellow: {name: 'Yellow', color: '#ffe14d'},
  pink: {name: 'Pink', color: '#ff4fce'},
  violet: {name: 'Violet', color: '#a58bff'},
  blue: {name: 'Blue', color: '#5fd0ff'},
  green: {name: 'Green', color: '#4fd98f'},
} as const;
