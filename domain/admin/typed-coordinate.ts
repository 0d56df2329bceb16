import { isValidCoordinate, type Coordinate } from '../geo/coordinate';
import { parseDecimal } from '../typed-decimal';

/** Six decimals locate a point to about 0.1 m. */
const DECIMAL_COUNT = 6;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;

/** A sign, degrees, optional minutes and seconds, and an optional hemisphere. */
function createAnglePattern(hemispheres: string): string {
  const minutesAndSeconds = String.raw`(?:\s*(${NUMBER})['′’])?(?:\s*(${NUMBER})["″”])?`;
  return String.raw`([-+−–]?)(${NUMBER})(?:\s*[°º]${minutesAndSeconds})?(?:\s*([${hemispheres}]))?`;
}

// O is west in Spanish.
const COORDINATE_PATTERN = new RegExp(
  String.raw`^[(\[]?\s*${createAnglePattern('NS')}(?:\s*[,;]\s*|\s+)${createAnglePattern('EWO')}\s*[)\]]?$`,
);
const ANGLE_GROUP_COUNT = 5;

/** One number with a decimal comma, which the pattern would read as two integers. */
const SINGLE_NUMBER_PATTERN = /^\D?\d+,\d+$/;

function toDegrees([
  sign,
  degrees = '',
  minutes = '0',
  seconds = '0',
  hemisphere = '',
]: (string | undefined)[]): number {
  const isNegative = (sign !== '' && sign !== '+') || /[SWO]/.test(hemisphere);
  const magnitude =
    parseDecimal(degrees) +
    parseDecimal(minutes) / 60 +
    parseDecimal(seconds) / 3600;
  return isNegative ? -magnitude : magnitude;
}

/**
 * Reads a latitude and longitude as map apps copy them: `52.6184, -1.4271`,
 * `52,6184 -1,4271` or `52°37'06"N 1°25'38"W`. Null for anything else.
 */
export function parseCoordinate(text: string): Coordinate | null {
  const trimmedText = text.trim().toUpperCase();
  const groups = COORDINATE_PATTERN.exec(trimmedText)?.slice(1);
  if (groups === undefined || SINGLE_NUMBER_PATTERN.test(trimmedText)) {
    return null;
  }
  const coordinate = {
    lat: toDegrees(groups.slice(0, ANGLE_GROUP_COUNT)),
    lng: toDegrees(groups.slice(ANGLE_GROUP_COUNT)),
  };
  return isValidCoordinate(coordinate) ? coordinate : null;
}

export function formatCoordinate({ lat, lng }: Coordinate): string {
  return [lat, lng]
    .map(degrees => Number(degrees.toFixed(DECIMAL_COUNT)))
    .join(', ');
}
