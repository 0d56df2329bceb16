import type { Language } from '../../../domain/schemas/primitives';

/** The person and the instant that a message tells about, so that their erasure covers it. */
export interface PushSubject {
  userId: string;
  ts: number;
}

export interface PushSender {
  send: (
    userId: string,
    title: string,
    body: string,
    subject: PushSubject,
  ) => Promise<void>;
  /** `token` is the id of the app's installation. */
  registerDevice: (
    userId: string,
    token: string,
    language: Language,
  ) => Promise<void>;
  /** The language of the device that the user registered last, or English. */
  getLanguage: (userId: string) => Promise<Language>;
}
