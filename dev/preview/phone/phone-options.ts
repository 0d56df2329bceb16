import type { StandInOptions } from '../../stand-ins/stand-in-device';

/** Dispatched on the parent window once `window.phone` exists. */
export const PHONE_READY_EVENT = 'phoneready';

/** The stand-in options that survive JSON, which is how the page's address carries them. */
export interface PhoneOptions extends Omit<
  StandInOptions,
  'storage' | 'waitForIdle'
> {
  /** Shows the screen of a phone whose keychain cannot be read. */
  hasStorageFailure?: boolean;
}

export function toPhoneQuery(options: PhoneOptions): string {
  return `?options=${encodeURIComponent(JSON.stringify(options))}`;
}

export function readPhoneOptions(): PhoneOptions {
  const json = new URLSearchParams(window.location.search).get('options');
  return JSON.parse(json ?? '{}') as PhoneOptions;
}
