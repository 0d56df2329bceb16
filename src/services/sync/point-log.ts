import { z } from 'zod';
import { locationPointSchema } from '../../../domain/schemas/tracking';
import { readJson, type StorageDependencies } from './stored-value';

/** The store belongs to one user, so a point does not repeat its owner. */
const storedPointSchema = locationPointSchema.omit({
  orgId: true,
  userId: true,
});
export type StoredPoint = z.output<typeof storedPointSchema>;

/** Points under consecutive sequence numbers. A removed point leaves a gap. */
interface PointLog {
  /** The sequence number of the next point. */
  getTail: () => number;
  append: (point: StoredPoint) => void;
  read: (sequence: number) => StoredPoint | undefined;
  remove: (sequence: number) => void;
}

const TAIL_KEY = 'tail';
const SEQUENCE_DIGIT_COUNT = 10;

/** A fixed width makes an append cost the same at any length. */
function formatSequence(sequence: number): string {
  return String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
}

function getPointKey(sequence: number): string {
  return `point.${formatSequence(sequence)}`;
}

export function openPointLog(dependencies: StorageDependencies): PointLog {
  const { store } = dependencies;
  let tail = z.coerce.number().parse(store.getString(TAIL_KEY) ?? 0);

  return {
    getTail: () => tail,
    append(point) {
      store.set(getPointKey(tail), JSON.stringify(point));
      tail += 1;
      store.set(TAIL_KEY, formatSequence(tail));
    },
    read: sequence =>
      readJson(dependencies, getPointKey(sequence), storedPointSchema),
    remove: sequence => store.remove(getPointKey(sequence)),
  };
}
