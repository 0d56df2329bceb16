// An erasure is stored as a job before it starts and removed when it is done.
// Each step can be repeated, so a schedule completes a job that was interrupted.
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { idSchema, instantSchema } from '../../../domain/schemas/primitives';
import { SECOND_MS } from '../../../domain/time/durations';
import { describeError } from '../platform/describe-error';
import { createConverter } from '../platform/collections';
import type { Server } from '../platform/server';
import { eraseAccount } from './erase-account';
import { eraseLocationHistory } from './erase-location-history';
import { eraseOrganisation } from './erase-organisation';

export const ERASURE_TIMEOUT_SEC = 540;

/** `ErasureJob/{kind}_{targetId}`. It has no `orgId`, so that it outlives its organisation's documents. */
const erasureJobSchema = z.object({
  kind: z.enum(['locationHistory', 'account', 'organisation']),
  /** A user's id, or for `organisation` its id. */
  targetId: idSchema,
  createdAt: instantSchema,
});
export type ErasureJob = z.output<typeof erasureJobSchema>;

const ERASERS: Record<
  ErasureJob['kind'],
  (server: Server, targetId: string) => Promise<void>
> = {
  locationHistory: eraseLocationHistory,
  account: eraseAccount,
  organisation: eraseOrganisation,
};

function getJobCollection(firestore: Firestore) {
  return firestore
    .collection('ErasureJob')
    .withConverter(createConverter(erasureJobSchema));
}

export function getJobReference(
  firestore: Firestore,
  { kind, targetId }: ErasureJob,
) {
  return getJobCollection(firestore).doc(`${kind}_${targetId}`);
}

export async function runErasureJob(
  server: Server,
  job: ErasureJob,
): Promise<void> {
  await ERASERS[job.kind](server, job.targetId);
  await getJobReference(server.firestore, job).delete();
}

/** Runs the jobs whose callable has timed out by now. One that fails again does not hold up the others. */
export async function resumeErasureJobs(server: Server): Promise<void> {
  const cutoff = server.getTime() - ERASURE_TIMEOUT_SEC * SECOND_MS;
  const { docs } = await getJobCollection(server.firestore)
    .where('createdAt', '<', new Date(cutoff))
    .get();
  for (const document of docs) {
    try {
      await runErasureJob(server, document.data());
    } catch (error) {
      const fields = { jobId: document.id, ...describeError(error) };
      logger.error('Erasure job failed', fields);
    }
  }
}
