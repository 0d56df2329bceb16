import { FirebaseError } from 'firebase/app';
import { z } from 'zod';
import {
  DomainError,
  isErrorReason,
  type ErrorReason,
  type Failure,
} from '../../../domain/errors';
import type { CrashReporter } from '../device/device';

// Firestore Lite reports a failed request as `unknown`, and Functions as `internal`.
const REASONS_BY_CODE: Record<string, ErrorReason> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/invalid-email': 'emailInvalid',
  'auth/user-disabled': 'accountDeactivated',
  'auth/too-many-requests': 'signInThrottled',
  'auth/user-token-expired': 'signInRequired',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'functions/unauthenticated': 'signInRequired',
  'functions/permission-denied': 'forbidden',
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'permission-denied': 'forbidden',
  unauthenticated: 'signInRequired',
  aborted: 'unreachable',
  unknown: 'unreachable',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
};

const failureSchema = z.object({
  reason: z.custom<ErrorReason>(isErrorReason),
  field: z.string().optional(),
});

/** Maps anything that a service call can reject with to a serialisable failure. */
export function toFailure(error: unknown): Failure {
  if (error instanceof FirebaseError) {
    const details = 'details' in error ? error.details : undefined;
    return (
      failureSchema.safeParse(details).data ?? {
        reason: REASONS_BY_CODE[error.code] ?? 'unexpected',
      }
    );
  }
  return failureSchema.safeParse(error).data ?? { reason: 'unexpected' };
}

/** For requests that no screen waits for. A network failure or a refusal is not a defect. */
export function reportIfUnexpected(
  crashReporter: CrashReporter,
  error: unknown,
  context: string,
): void {
  if (toFailure(error).reason === 'unexpected') {
    crashReporter.recordError(error, context);
  }
}

/** Firestore Lite has no timeout of its own, so a hung connection would wait for ever. */
export function rejectAfterTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new DomainError('unreachable')),
      timeoutMs,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
