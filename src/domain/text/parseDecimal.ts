const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a typed number, accepting surrounding spaces, full-width digits and a
 * decimal comma. Returns null if `text` is not a number.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
