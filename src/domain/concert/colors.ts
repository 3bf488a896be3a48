import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import {wrapDegrees, wrapSignedDegrees} from '../math/angles';
import type {Banner} from './banner';
import {interpolateRange} from './effects/easing';

extend([a11yPlugin]);

export type ColorScheme = Pick<Banner, 'colorMode' | 'colors'>;

/** WCAG's minimum for large text. */
const MIN_CONTRAST_RATIO = 3;
const ADDED_COLOR_ROTATION_DEG = -110;
const RAINBOW_SPAN_DEG = 280;
/** Above 50, so that blue stays readable on black. */
const VIVID_LIGHTNESS_PERCENT = 62;
const STAR_TINT_RATIO = 0.3;
const BLOOM_SATURATION_GAIN = 1.5;
/** Lightens the middle of a gradient, where it can pass through a dark blue. */
const MIDPOINT_DESATURATION_PER_DEG = 0.0016;
const PALETTE_POSITIONS = [0, 0.2, 0.4, 0.6, 0.8, 1];

function getVividColor(hueDeg: number): string {
  const h = wrapDegrees(hueDeg);
  return colord({h, s: 100, l: VIVID_LIGHTNESS_PERCENT}).toHex();
}

/** Takes the short way round the hue circle, so that the middle stays vivid. */
function mixColors(startColor: string, endColor: string, fraction: number) {
  const start = colord(startColor).toHsv();
  const end = colord(endColor).toHsv();
  // White and grey have no hue of their own.
  const startHueDeg = start.s === 0 ? end.h : start.h;
  const rotationDeg = end.s === 0 ? 0 : wrapSignedDegrees(end.h - startHueDeg);
  const desaturation =
    MIDPOINT_DESATURATION_PER_DEG *
    Math.abs(rotationDeg) *
    Math.sin(Math.PI * fraction);
  return colord({
    h: wrapDegrees(startHueDeg + rotationDeg * fraction),
    s: interpolateRange([start.s, end.s], fraction) * (1 - desaturation),
    v: interpolateRange([start.v, end.v], fraction),
  }).toHex();
}

/** Appends a vivid colour whose hue differs from that of the last one. */
export function appendColor(colors: string[]): string[] {
  const hueDeg = colord(colors[colors.length - 1]).hue();
  return [...colors, getVividColor(hueDeg + ADDED_COLOR_ROTATION_DEG)];
}

/** Returns the colours that the mode uses: one, two or three, or none for rainbow. */
export function getActiveColors({colorMode, colors}: ColorScheme): string[] {
  if (colorMode === 'gradient') {
    return colors.length > 1 ? colors : appendColor(colors);
  }
  return colorMode === 'solid' ? colors.slice(0, 1) : [];
}

/** Sets the active colour at `index`, and keeps the colours that the mode hides. */
export function replaceColor(
  scheme: ColorScheme,
  index: number,
  color: string,
): string[] {
  const colors =
    scheme.colorMode === 'gradient' ? getActiveColors(scheme) : scheme.colors;
  return colors.map((other, otherIndex) =>
    otherIndex === index ? color : other,
  );
}

/**
 * Returns the colour at `position`, where 0 to 1 spans the scheme once. Beyond 1 a
 * gradient reverses and a rainbow continues. `hueShiftDeg` applies to the rainbow.
 */
export function getColorAt(
  scheme: ColorScheme,
  position: number,
  hueShiftDeg = 0,
): string {
  if (scheme.colorMode === 'rainbow') {
    return getVividColor(position * RAINBOW_SPAN_DEG + hueShiftDeg);
  }
  const colors = getActiveColors(scheme);
  if (colors.length === 1) {
    return colors[0];
  }
  const stop = (1 - Math.abs(1 - (position % 2))) * (colors.length - 1);
  const index = Math.min(Math.floor(stop), colors.length - 2);
  return mixColors(colors[index], colors[index + 1], stop - index);
}

/** Returns six colours spread evenly over the scheme. */
export function getPalette(scheme: ColorScheme): string[] {
  return PALETTE_POSITIONS.map(position => getColorAt(scheme, position));
}

/** Returns the palette with every other colour paler, so that one colour still varies. */
export function getStarPalette(scheme: ColorScheme): string[] {
  return getPalette(scheme).map((color, index) =>
    index % 2 === 0 ? color : mixColors(color, '#ffffff', STAR_TINT_RATIO),
  );
}

/** Adds saturation, because a pale colour turns grey as it fades to black. */
export function getBloomColor(color: string): string {
  const hsv = colord(color).toHsv();
  return colord({...hsv, s: hsv.s * BLOOM_SATURATION_GAIN}).toHex();
}

export function isTooDark(color: string): boolean {
  return colord(color).contrast('#000000') < MIN_CONTRAST_RATIO;
}
