import { INBOX_URL } from '../addresses';
import { waitUntil } from '../fixtures/wait-until';
import type { MailMessage } from './inbox-page';

/** The newest message to `recipient` in the local inbox, once there is one. */
export function waitForMail(recipient: string): Promise<MailMessage> {
  return waitUntil(async () => {
    const response = await fetch(
      `${INBOX_URL}/messages?to=${encodeURIComponent(recipient)}`,
    );
    const [message] = (await response.json()) as MailMessage[];
    if (message === undefined) {
      throw new Error(`The inbox has no message to ${recipient}`);
    }
    return message;
  });
}
