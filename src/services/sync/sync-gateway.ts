import type { Consent } from '../../../domain/schemas/consent';
import type {
  DeviceStatus,
  LocationPoint,
  TrackingSession,
} from '../../../domain/schemas/tracking';
import type { User } from '../../../domain/schemas/user';
import type { LiveSource } from '../firebase/live-source';
import type { OutboxRecord } from './outbox';

/** The server sets `givenAt`. */
export type NewConsent = Omit<Consent, 'givenAt'>;

/** The server sets `updatedAt`. */
export type StatusReport = Omit<DeviceStatus, 'updatedAt'>;

/** One user's requests to the server. Each write is safe to repeat. */
export interface SyncGateway {
  createId: () => string;
  writeConsent: (consent: NewConsent) => Promise<void>;
  writeRecord: (record: OutboxRecord) => Promise<void>;
  /** One atomic commit. */
  writeBatch: (points: LocationPoint[], status: StatusReport) => Promise<void>;
  /** As `writeBatch`, but DeviceStatus keeps the position and state of another phone. */
  writeBatchKeepingStatus: (
    points: LocationPoint[],
    status: StatusReport,
  ) => Promise<void>;
  /** The phone that DeviceStatus belongs to, or null without that document. */
  readStatusDeviceId: () => Promise<string | null>;
  readConsent: (consentId: string) => Promise<Consent | null>;
  readServerTime: () => Promise<number>;
  /** The user's sessions of `workDate`, from every phone. */
  readSessions: (workDate: string) => Promise<TrackingSession[]>;
  createSessionSource: (workDate: string) => LiveSource<TrackingSession[]>;
}

export type CreateSyncGateway = (
  user: Pick<User, 'id' | 'orgId'>,
) => SyncGateway;
