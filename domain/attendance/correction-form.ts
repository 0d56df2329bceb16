import { z } from 'zod';
import { requestSchemas } from '../api/requests';
import { convertToKm } from '../distance-unit';
import type { DistanceUnit } from '../schemas/settings';
import { parseDecimal } from '../typed-decimal';

/** Text as typed. A time is empty when the day has none; the distance is in the organisation's unit. */
const fieldsSchema = z.object({
  clockIn: z.string(),
  clockOut: z.string(),
  distanceKm: z.string(),
  reason: z.string(),
});
export type CorrectionFields = z.output<typeof fieldsSchema>;

/** A figure that equals its `initial` one is sent as null, so that it keeps its unrounded value. */
export function createCorrectionFormSchema(
  date: string,
  initial: CorrectionFields,
  unit: DistanceUnit,
) {
  return fieldsSchema
    .transform(({ clockIn, clockOut, distanceKm, reason }) => {
      const distance = parseDecimal(distanceKm);
      return {
        date,
        reason,
        clockIn: clockIn === initial.clockIn ? null : clockIn,
        clockOut: clockOut === initial.clockOut ? null : clockOut,
        distanceKm:
          distance === parseDecimal(initial.distanceKm)
            ? null
            : convertToKm(distance, unit),
      };
    })
    .pipe(requestSchemas.requestCorrection);
}
