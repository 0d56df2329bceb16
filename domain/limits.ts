export interface Range {
  min: number;
  max: number;
}

export const SETTING_RANGES = {
  intervalSec: { min: 30, max: 600 },
  distanceFilterM: { min: 10, max: 200 },
  retentionDays: { min: 7, max: 365 },
  stationaryMin: { min: 2, max: 60 },
  mileageRate: { min: 0, max: 10_000 },
} satisfies Record<string, Range>;

export const GEOFENCE_RADIUS_RANGE: Range = { min: 50, max: 2_000 };

export const LIMITS = {
  membersPerOrganisation: 2_000,
  teamsPerOrganisation: 200,
  geofencesPerOrganisation: 1_000,
  holidaysPerOrganisation: 1_000,
  leavePeriodsPerMember: 500,
  invitesPerDay: 500,
  attemptsPerAddress: 20,
  attemptWindowMin: 15,
  rangeDays: 366,
  reportRows: 100_000,
  pointsPerWorkDate: 10_000,
  pointsPerBatch: 500,
  unsyncedPoints: 100_000,
  nameLength: 80,
  noteLength: 500,
  emailLength: 254,
  minPasswordLength: 8,
  maxPasswordLength: 128,
  correctedDistanceKm: 2_000,
  inviteValidityDays: 7,
} as const;
