// A DailyRoute keeps its points as bytes: 480 kB at the point limit, and one
// index entry at most, whatever a phone sends.
import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { TrackPoint } from '../../../domain/summary/track-point';

const FIELD_BYTES = 8;
const POINT_BYTES = 6 * FIELD_BYTES;
/** A double holds 48 bits exactly. */
const SESSION_HASH_BYTES = 6;

/** Replaces a session id of any length with digits that fit one packed field. */
export function hashSessionId(sessionId: string): string {
  const digest = createHash('sha256').update(sessionId).digest();
  return String(digest.readUIntBE(0, SESSION_HASH_BYTES));
}

function packPoints(points: TrackPoint[]): Buffer {
  const bytes = Buffer.alloc(points.length * POINT_BYTES);
  let offset = 0;
  for (const { ts, lat, lng, accuracyM, sessionId, mocked } of points) {
    for (const field of [ts, lat, lng, accuracyM, sessionId, mocked]) {
      offset = bytes.writeDoubleLE(Number(field), offset);
    }
  }
  return bytes;
}

function unpackPoints(bytes: Buffer): TrackPoint[] {
  return Array.from({ length: bytes.length / POINT_BYTES }, (_, pointIndex) => {
    const readField = (fieldIndex: number) =>
      bytes.readDoubleLE(pointIndex * POINT_BYTES + fieldIndex * FIELD_BYTES);
    return {
      ts: readField(0),
      lat: readField(1),
      lng: readField(2),
      accuracyM: readField(3),
      sessionId: String(readField(4)),
      mocked: readField(5) === 1,
    };
  });
}

/** Each point's `sessionId` must come from `hashSessionId`. */
export const packedPointsSchema = z.codec(
  z.instanceof(Buffer),
  z.custom<TrackPoint[]>(),
  { decode: unpackPoints, encode: packPoints },
);
