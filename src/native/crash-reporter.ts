import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../services/device/device';

const STACK_FRAME_PATTERN = /^ {4}at /;

/** Reports nothing in a build without google-services.json or GoogleService-Info.plist. */
export function createCrashReporter(): CrashReporter {
  if (getApps().length === 0) {
    return { recordError: () => undefined };
  }
  // This call also installs the handler for uncaught JavaScript errors.
  const crashlytics = getCrashlytics();
  return {
    recordError: (error, context) =>
      recordError(crashlytics, redactError(error, context), context),
  };
}

/** Keeps the type, code and stack frames. A message can quote a coordinate, name or email. */
function redactError(error: unknown, context: string): Error {
  if (!(error instanceof Error)) {
    return new Error(`${context}: thrown ${typeof error}`);
  }
  const code = 'code' in error ? ` (${String(error.code)})` : '';
  const redactedError = new Error(`${context}: ${error.name}${code}`);
  const stackFrames = (error.stack ?? '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  redactedError.stack = [String(redactedError), ...stackFrames].join('\n');
  return redactedError;
}
