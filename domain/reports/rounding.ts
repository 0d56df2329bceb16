const SIGNIFICANT_DIGITS = 14;

/** Rounds half up to two decimals. Binary error is removed first, so 1.005 gives 1.01. */
export function roundToHundredths(value: number): number {
  const hundredths = Number((value * 100).toPrecision(SIGNIFICANT_DIGITS));
  return Math.round(hundredths) / 100;
}
