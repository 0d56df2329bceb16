import * as logger from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { SECOND_MS } from '../../../domain/time/durations';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Resolves to whether the SMTP server accepted the mail. It never rejects. */
export type MailSender = (mail: Mail) => Promise<boolean>;

interface SmtpConfig {
  /** `smtps://user:password@host:465`, or `smtp://` for STARTTLS. */
  url: string;
  from: string;
}

// An admin waits for the response, so a silent server must fail well before the client's timeout.
const SMTP_TIMEOUT_MS = 5 * SECOND_MS;

// An error's message can contain the recipient's address, so only these are logged.
const smtpErrorSchema = z.object({
  code: z.string().optional(),
  responseCode: z.number().optional(),
});

export function createSmtpSender({ url, from }: SmtpConfig): MailSender {
  return async mail => {
    try {
      await createTransport({
        url,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      }).sendMail({ ...mail, from });
      return true;
    } catch (error) {
      logger.warn(
        'SMTP delivery failed',
        smtpErrorSchema.safeParse(error).data,
      );
      return false;
    }
  };
}
