// What the nightly jobs share.
import * as logger from 'firebase-functions/logger';
import { getCollection } from './collections';
import { describeError } from './describe-error';
import type { Server } from './server';

const CONCURRENT_MEMBER_COUNT = 8;

export async function listOrganisationIds({
  firestore,
}: Server): Promise<string[]> {
  const references = await getCollection(firestore, 'Settings').listDocuments();
  return references.map(({ id }) => id);
}

/** One organisation's failure does not stop the others. It rejects at the end, so that the job is retried. */
export async function runForOrganisations(
  jobName: string,
  orgIds: readonly string[],
  runJob: (orgId: string) => Promise<void>,
): Promise<void> {
  let failureCount = 0;
  for (const orgId of orgIds) {
    try {
      await runJob(orgId);
    } catch (error) {
      failureCount += 1;
      logger.error(`${jobName} failed`, { orgId, ...describeError(error) });
    }
  }
  if (failureCount > 0) {
    throw new Error(
      `${jobName} failed for ${failureCount} of ${orgIds.length} organisations`,
    );
  }
}

/** Runs `runJob` for a few of `userIds` at a time. */
export async function runForMembers(
  userIds: readonly string[],
  runJob: (userId: string) => Promise<void>,
): Promise<void> {
  for (
    let start = 0;
    start < userIds.length;
    start += CONCURRENT_MEMBER_COUNT
  ) {
    const group = userIds.slice(start, start + CONCURRENT_MEMBER_COUNT);
    await Promise.all(group.map(userId => runJob(userId)));
  }
}
