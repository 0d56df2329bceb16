// The CSV files of a personal data export.
import type { Language } from '../../../domain/schemas/primitives';

export interface ExportTable {
  /** Without `.csv`. */
  fileName: string;
  description: Record<Language, string>;
  /** Field paths. Rows are ordered by the first. */
  columns: [string, ...string[]];
}

interface RecordTable extends ExportTable {
  collectionName: string;
  /** The field that holds the person's id. */
  userField: string;
}

export const POINT_TABLE: ExportTable = {
  fileName: 'locations',
  description: {
    en: 'every recorded position, in numbered parts',
    es: 'cada posición registrada, en partes numeradas',
  },
  columns: [
    'ts',
    'workDate',
    'lat',
    'lng',
    'accuracyM',
    'speedMps',
    'battery',
    'stationary',
    'mocked',
    'sessionId',
    'consentId',
  ],
};

/** DailyRoute is left out, because it is a copy of the points and stops. */
export const RECORD_TABLES: RecordTable[] = [
  {
    fileName: 'attendance',
    description: {
      en: 'each day’s clock-in, clock-out and distance',
      es: 'la entrada, la salida y la distancia de cada día',
    },
    collectionName: 'Attendance',
    userField: 'userId',
    columns: [
      'date',
      'clockIn',
      'clockOut',
      'source',
      'status',
      'distanceKm',
      'coveredMs',
      'workedMs',
      'flags',
      'reviewedFlags',
      'inputs',
      'deferredInputs',
    ],
  },
  {
    fileName: 'corrections',
    description: {
      en: 'requested and direct changes to attendance',
      es: 'los cambios de asistencia, solicitados o directos',
    },
    collectionName: 'Correction',
    userField: 'userId',
    columns: [
      'requestedAt',
      'date',
      'status',
      'values.clockIn',
      'values.clockOut',
      'values.distanceKm',
      'previousValues.clockIn',
      'previousValues.clockOut',
      'previousValues.distanceKm',
      'reason',
      'requestedBy.name',
      'decidedBy.name',
      'decidedAt',
      'decisionNote',
    ],
  },
  {
    fileName: 'time-entries',
    description: {
      en: 'breaks, and time clocked by hand',
      es: 'las pausas y los fichajes manuales',
    },
    collectionName: 'TimeEntry',
    userField: 'userId',
    columns: ['startedAt', 'endedAt', 'kind', 'workDate'],
  },
  {
    fileName: 'consents',
    description: {
      en: 'each consent, its terms and its withdrawal',
      es: 'cada consentimiento, sus condiciones y su retirada',
    },
    collectionName: 'Consent',
    userField: 'userId',
    columns: [
      'givenAt',
      'withdrawnAt',
      'version',
      'hoursVersion',
      'terms.workDays',
      'terms.workStart',
      'terms.workEnd',
      'terms.intervalSec',
      'terms.distanceFilterM',
      'terms.retentionDays',
      'id',
    ],
  },
  {
    fileName: 'sharing-sessions',
    description: {
      en: 'when location sharing was on',
      es: 'cuándo se compartió la ubicación',
    },
    collectionName: 'TrackingSession',
    userField: 'userId',
    columns: [
      'startedAt',
      'endedAt',
      'endReason',
      'workDate',
      'deviceId',
      'consentId',
      'id',
    ],
  },
  {
    fileName: 'stops',
    description: { en: 'detected stops', es: 'las paradas detectadas' },
    collectionName: 'Stop',
    userField: 'userId',
    columns: ['start', 'end', 'workDate', 'lat', 'lng', 'geofenceName'],
  },
  {
    fileName: 'geofence-events',
    description: {
      en: 'arrivals at and departures from geofences',
      es: 'las entradas y salidas de geovallas',
    },
    collectionName: 'GeofenceEvent',
    userField: 'userId',
    columns: [
      'ts',
      'type',
      'geofenceName',
      'workDate',
      'autoClockIn',
      'isAlert',
    ],
  },
  {
    fileName: 'alerts-sent',
    description: {
      en: 'notifications about this person that admins received',
      es: 'los avisos sobre esta persona que recibieron los administradores',
    },
    collectionName: 'PushMessage',
    userField: 'subjectUserId',
    columns: ['createdAt', 'title', 'body'],
  },
  {
    fileName: 'route-views',
    description: {
      en: 'which admin opened which route (no date: a full export)',
      es: 'qué administrador abrió qué ruta (sin fecha: una exportación completa)',
    },
    collectionName: 'RouteView',
    userField: 'userId',
    columns: ['viewedAt', 'viewerName', 'date'],
  },
];
