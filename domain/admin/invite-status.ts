import type { Invite } from '../schemas/invite';

type InviteStatus = 'sent' | 'mailFailed' | 'open' | 'expired';

/** `isMailSent` is the result of mailing the invite just now, or null for one from earlier. */
export function getInviteStatus(
  invite: Invite,
  isMailSent: boolean | null,
  now: number,
): InviteStatus {
  if (isMailSent !== null) {
    return isMailSent ? 'sent' : 'mailFailed';
  }
  return invite.expiresAt <= now ? 'expired' : 'open';
}
