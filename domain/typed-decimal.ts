// With both marks, the last one is the decimal mark and the other groups thousands.
const POINT_DECIMAL = /^[-+]?(\d{1,3}(,\d{3})+\.\d+|\d+\.?\d*|\.\d+)$/;
const COMMA_DECIMAL = /^[-+]?(\d{1,3}(\.\d{3})+,\d+|\d+,\d*|,\d+)$/;

/** Reads a typed number whose decimal mark is a point or a comma. NaN for anything else. */
export function parseDecimal(text: string): number {
  const compactText = text.replace(/\s/g, '').replace('−', '-');
  if (POINT_DECIMAL.test(compactText)) {
    return Number(compactText.replace(/,/g, ''));
  }
  if (COMMA_DECIMAL.test(compactText)) {
    return Number(compactText.replace(/\./g, '').replace(',', '.'));
  }
  return NaN;
}
