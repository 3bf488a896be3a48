import type {TextRun} from './layoutText';

/** A text view's size and font size, and the transform that enlarges it. */
interface TextBox {
  width: number;
  height: number;
  fontSize: number;
  scale: number;
}

const MAX_TEXTURE_PX = 4000;
/** Limits one letter's texture to about 3 MB. */
const MAX_LETTER_FONT_PX = 600;
/** Older Android versions do not draw an emoji above 256 px. */
const MAX_EMOJI_FONT_PX = 200;
/** A blur loses nothing when enlarged, and costs far less when drawn small. */
const MAX_GLOW_FONT_SIZE = 44;
/** A phone clips glyphs and shadows to their view, so the view has a margin. */
const GLYPH_MARGIN_EM = 0.3;
const GLOW_MARGIN_EM = 0.5;

export function getTextBox(
  run: TextRun,
  fontSize: number,
  hasGlow: boolean,
  pixelRatio: number,
): TextBox {
  const marginEm = hasGlow ? GLOW_MARGIN_EM : GLYPH_MARGIN_EM;
  const widthEm = run.width / fontSize + 2 * marginEm;
  const heightEm = 1 + 2 * marginEm;
  const drawnFontSize = Math.min(
    fontSize,
    MAX_TEXTURE_PX / pixelRatio / Math.max(widthEm, heightEm),
    (run.isEmoji ? MAX_EMOJI_FONT_PX : MAX_LETTER_FONT_PX) / pixelRatio,
    hasGlow ? MAX_GLOW_FONT_SIZE : Infinity,
  );
  return {
    width: widthEm * drawnFontSize,
    height: heightEm * drawnFontSize,
    fontSize: drawnFontSize,
    scale: fontSize / drawnFontSize,
  };
}
