import type { User } from '../../../domain/schemas/user';

/** An active member without a team or a membership period. */
export function buildNewUser(
  identity: Pick<User, 'id' | 'orgId' | 'role' | 'name' | 'email'>,
  createdAt: number,
): User {
  return {
    ...identity,
    teamId: null,
    teamName: null,
    active: true,
    membershipPeriods: [],
    leavePeriods: [],
    hoursVersion: 0,
    erasedBefore: null,
    alertsReadAt: createdAt,
    deletedAt: null,
  };
}
