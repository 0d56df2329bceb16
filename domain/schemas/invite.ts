import { z } from 'zod';
import { failWith, idSchema, instantSchema } from './primitives';

export const INVITE_CODE_LENGTH = 8;

/** Without the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** Removes the spaces, dashes and invisible characters of typed or pasted input. */
export function normalizeInviteCode(input: string): string {
  return input.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** `K7MQ4XTD` becomes `K7MQ-4XTD`. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}

export const inviteCodeSchema = z
  .string(failWith('inviteCodeInvalid'))
  .overwrite(normalizeInviteCode)
  .length(INVITE_CODE_LENGTH, failWith('inviteCodeInvalid'));

/** `Invite/{code}` */
export const inviteSchema = z.object({
  code: inviteCodeSchema,
  orgId: idSchema,
  teamId: idSchema.nullable(),
  email: z.string(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
  /** The id that the joining account gets, so that concurrent joins create one account. */
  reservedUserId: idSchema,
  usedBy: idSchema.nullable(),
});
export type Invite = z.output<typeof inviteSchema>;
