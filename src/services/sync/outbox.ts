import { z } from 'zod';
import { idSchema } from '../../../domain/schemas/primitives';
import {
  timeEntrySchema,
  trackingSessionSchema,
} from '../../../domain/schemas/tracking';
import { rejectionReasonSchema, type RejectionReason } from './rejection';
import { openStoredValue, type StorageDependencies } from './stored-value';

const outboxRecordSchema = z.discriminatedUnion('collection', [
  z.object({
    collection: z.literal('Consent'),
    document: z.object({ id: idSchema, withdrawnAt: z.number() }),
  }),
  z.object({
    collection: z.literal('TrackingSession'),
    document: trackingSessionSchema,
  }),
  z.object({ collection: z.literal('TimeEntry'), document: timeEntrySchema }),
]);
export type OutboxRecord = z.output<typeof outboxRecordSchema>;

const outboxSchema = z.object({
  entries: z.array(
    z.object({
      record: outboxRecordSchema,
      rejection: rejectionReasonSchema.nullable(),
    }),
  ),
  /** DeviceStatus needs an upload while these two differ. */
  statusRevision: z.int(),
  sentStatusRevision: z.int(),
});

export type Outbox = ReturnType<typeof openOutbox>;

/** Everything but points that waits for an upload. It holds a document's latest version only. */
export function openOutbox(dependencies: StorageDependencies) {
  const stored = openStoredValue(dependencies, 'outbox', outboxSchema, {
    entries: [],
    statusRevision: 0,
    sentStatusRevision: 0,
  });
  let hasNewChange = false;

  const getEntries = () => stored.get().entries;
  const listRejected = () =>
    getEntries().filter(entry => entry.rejection !== null);
  const listPending = () =>
    getEntries()
      .filter(entry => entry.rejection === null)
      .map(entry => entry.record);

  return {
    /** True once after each new record or status, which go out without waiting for the interval. */
    takeChangeFlag(): boolean {
      const result = hasNewChange;
      hasNewChange = false;
      return result;
    },

    getPendingCount: () => listPending().length,
    getRejectedCount: () => listRejected().length,
    getRejection: () => listRejected().at(-1)?.rejection ?? null,

    put(record: OutboxRecord): void {
      const otherEntries = getEntries().filter(
        entry => entry.record.document.id !== record.document.id,
      );
      stored.update({
        entries: [...otherEntries, { record, rejection: null }],
      });
      hasNewChange = true;
    },

    /** Withdrawals come first, then the rest in the order of their last change. */
    readNext: (): OutboxRecord | undefined =>
      listPending().find(record => record.collection === 'Consent') ??
      listPending()[0],

    /** Compares by identity, so a version put during the upload stays pending. */
    markSent(record: OutboxRecord): void {
      stored.update({
        entries: getEntries().filter(entry => entry.record !== record),
      });
    },

    markRejected(record: OutboxRecord, rejection: RejectionReason): void {
      stored.update({
        entries: getEntries().map(entry =>
          entry.record === record ? { record, rejection } : entry,
        ),
      });
    },

    retryRejected(): void {
      stored.update({
        entries: getEntries().map(({ record }) => ({
          record,
          rejection: null,
        })),
      });
    },

    getStatusRevision: () => stored.get().statusRevision,
    isStatusPending: () =>
      stored.get().statusRevision !== stored.get().sentStatusRevision,

    markStatusChanged(): void {
      stored.update({ statusRevision: stored.get().statusRevision + 1 });
      hasNewChange = true;
    },

    markStatusSent(sentStatusRevision: number): void {
      if (sentStatusRevision !== stored.get().sentStatusRevision) {
        stored.update({ sentStatusRevision });
      }
    },
  };
}
