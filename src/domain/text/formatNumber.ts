/** Shown in place of a value that is unknown. */
export const MISSING_VALUE = '–';

const MINUS_SIGN = '−';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

function formatWithSign(
  value: number | null,
  fractionDigits: number,
  positiveSign: string,
): string {
  if (value === null || !Number.isFinite(value)) {
    return MISSING_VALUE;
  }
  const digits = Math.abs(value).toFixed(fractionDigits);
  if (Number(digits) === 0) {
    return digits;
  }
  const groupedDigits = digits.replace(/^\d+/, integerPart =>
    integerPart.replace(THOUSANDS_BOUNDARY, ','),
  );
  return (value < 0 ? MINUS_SIGN : positiveSign) + groupedDigits;
}

/**
 * Formats as "−1,002.4". A value that rounds to zero has no sign, and null or a
 * non-finite value gives `MISSING_VALUE`.
 */
export function formatNumber(value: number | null, fractionDigits = 0): string {
  return formatWithSign(value, fractionDigits, '');
}

/** Like `formatNumber`, with a plus sign before a positive value. */
export function formatSignedNumber(
  value: number | null,
  fractionDigits = 0,
): string {
  return formatWithSign(value, fractionDigits, '+');
}
