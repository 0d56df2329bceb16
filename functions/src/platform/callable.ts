import * as logger from 'firebase-functions/logger';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest as FunctionsRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import {
  requestSchemas,
  type CallableName,
  type CallableRequest,
} from '../../../domain/api/requests';
import type { CallableResponse } from '../../../domain/api/responses';
import {
  DomainError,
  toDomainError,
  type ErrorReason,
} from '../../../domain/errors';
import type { Role, User } from '../../../domain/schemas/user';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time/durations';
import { getCollection } from './collections';
import { describeError } from './describe-error';
import { getServer, type Server } from './server';

/** A handler that returns nothing answers null. */
type HandlerResult<Name extends CallableName> =
  CallableResponse<Name> extends null ? void : CallableResponse<Name>;

type MemberHandler<Name extends CallableName> = (
  server: Server,
  caller: User,
  request: CallableRequest<Name>,
) => Promise<HandlerResult<Name>>;

type PublicHandler<Name extends CallableName> = (
  server: Server,
  request: CallableRequest<Name>,
  functionsRequest: FunctionsRequest,
) => Promise<HandlerResult<Name>>;

interface MemberOptions extends CallableOptions {
  requiredRole?: Role;
  /** For what cannot be undone: the password was entered within `RECENT_SIGN_IN_MS`. */
  requiresRecentSignIn?: boolean;
}

const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

const ERROR_CODES: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  signInRequired: 'unauthenticated',
  forbidden: 'permission-denied',
  accountDeactivated: 'permission-denied',
  tooManyAttempts: 'resource-exhausted',
  unexpected: 'internal',
};

/** For callers without an account. */
export function createPublicCallable<Name extends CallableName>(
  name: Name,
  handler: PublicHandler<Name>,
  options: CallableOptions = {},
) {
  return createCallable(options, request =>
    handler(getServer(), parseRequest(name, request.data), request),
  );
}

/** For any active member. */
export function createMemberCallable<Name extends CallableName>(
  name: Name,
  handler: MemberHandler<Name>,
  { requiredRole, requiresRecentSignIn, ...options }: MemberOptions = {},
) {
  return createCallable(options, async request => {
    const server = getServer();
    const caller = await readCaller(server, request);
    if (requiredRole !== undefined && caller.role !== requiredRole) {
      throw new DomainError('forbidden');
    }
    const parsedRequest = parseRequest(name, request.data);
    if (requiresRecentSignIn) {
      assertRecentSignIn(server, request);
    }
    return handler(server, caller, parsedRequest);
  });
}

export function createAdminCallable<Name extends CallableName>(
  name: Name,
  handler: MemberHandler<Name>,
  options: MemberOptions = {},
) {
  return createMemberCallable(name, handler, {
    ...options,
    requiredRole: 'admin',
  });
}

function createCallable(
  options: CallableOptions,
  handleRequest: (request: FunctionsRequest<unknown>) => Promise<unknown>,
) {
  return onCall(options, async request => {
    try {
      return (await handleRequest(request)) ?? null;
    } catch (error) {
      if (error instanceof DomainError) {
        throw toHttpsError(error);
      }
      logger.error('Callable function failed', describeError(error));
      throw toHttpsError(new DomainError('unexpected'));
    }
  });
}

function toHttpsError({ reason, field, message }: DomainError): HttpsError {
  const code =
    ERROR_CODES[reason] ?? (field ? 'invalid-argument' : 'failed-precondition');
  return new HttpsError(code, message, field ? { reason, field } : { reason });
}

function parseRequest<Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableRequest<Name> {
  const result = requestSchemas[name].safeParse(data);
  if (!result.success) {
    throw toDomainError(result.error);
  }
  return result.data as CallableRequest<Name>;
}

/** The User document decides, because a token outlives a deactivation or a role change. */
async function readCaller(
  { firestore }: Server,
  { auth }: FunctionsRequest<unknown>,
): Promise<User> {
  if (auth === undefined) {
    throw new DomainError('signInRequired');
  }
  const snapshot = await getCollection(firestore, 'User').doc(auth.uid).get();
  const caller = snapshot.data();
  if (caller === undefined || caller.orgId !== auth.token.orgId) {
    throw new DomainError('forbidden');
  }
  if (!caller.active) {
    throw new DomainError('accountDeactivated');
  }
  return caller;
}

function assertRecentSignIn(
  { getTime }: Server,
  { auth }: FunctionsRequest<unknown>,
): void {
  const signInTime = (auth?.token.auth_time ?? 0) * SECOND_MS;
  if (getTime() - signInTime > RECENT_SIGN_IN_MS) {
    throw new DomainError('passwordConfirmationRequired');
  }
}
