import {
  copyWithStructuralSharing,
  createApi,
  fakeBaseQuery,
} from '@reduxjs/toolkit/query/react';
import { isDraft, original } from '@reduxjs/toolkit';
import type { CallableName, CallableRequest } from '../../domain/api/requests';
import { DomainError, type Failure } from '../../domain/errors';
import type { MemberScope } from '../services/data/member-scope';
import type { ConnectivityMonitor } from '../services/device/device';
import { callFunction } from '../services/firebase/call-function';
import { toFailure } from '../services/firebase/failures';
import {
  readFirstValue,
  type ListenerDependencies,
  type LiveSource,
} from '../services/firebase/live-source';
import type { SessionService } from '../services/session/session-service';

/** The thunk middleware's extra argument. */
export interface Services extends ListenerDependencies {
  session: SessionService;
  connectivityMonitor: ConnectivityMonitor;
}

interface EndpointApi {
  extra: unknown;
}

/** Endpoints are injected by the files in `endpoints/`. Every error is a `Failure`. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** An endpoint that runs `operation` once per request. It needs a network. */
export function defineOperation<Result, Argument = void>(
  operation: (services: Services, argument: Argument) => Promise<Result>,
) {
  return {
    async queryFn(
      argument: Argument,
      { extra }: EndpointApi,
    ): Promise<{ data: Result } | { error: Failure }> {
      const services = extra as Services;
      try {
        if (!services.connectivityMonitor.getValue()) {
          throw new DomainError('offline');
        }
        await services.session.waitForAuth();
        return { data: await operation(services, argument) };
      } catch (error) {
        const failure = toFailure(error);
        if (failure.reason === 'unexpected') {
          services.crashReporter.recordError(error, 'endpoint request');
        }
        return { error: failure };
      }
    },
  };
}

export function defineCallable<Name extends CallableName>(name: Name) {
  return defineOperation(({ firebase }, request: CallableRequest<Name>) =>
    callFunction(firebase, name, request),
  );
}

interface CacheLifecycle<Result> extends EndpointApi {
  cacheEntryRemoved: Promise<void>;
  updateCachedData: (recipe: (draft: unknown) => Result) => unknown;
}

/**
 * A query that stays current while a component uses it. The SDK serves both
 * listeners from one server target, so its documents are read once.
 */
export function defineLiveQuery<Result, Argument = void>(
  watch: (scope: MemberScope, argument: Argument) => LiveSource<Result>,
) {
  return {
    ...defineOperation((services, argument: Argument) =>
      readFirstValue(watch(getMemberScope(services), argument)),
    ),
    async onCacheEntryAdded(
      argument: Argument,
      { extra, cacheEntryRemoved, updateCachedData }: CacheLifecycle<Result>,
    ): Promise<void> {
      const services = extra as Services;
      await services.session.waitForAuth();
      if (services.session.getValue().status !== 'signedIn') {
        return;
      }
      const unsubscribe = watch(getMemberScope(services), argument)(
        value =>
          updateCachedData(draft =>
            // Unchanged documents keep their identity, so their rows do not render again.
            copyWithStructuralSharing(
              isDraft(draft) ? original(draft) : draft,
              value,
            ),
          ),
        () => {
          // The first read reports a refusal. A later one means that the role
          // or access changed, and the session then replaces the screen.
        },
      );
      await cacheEntryRemoved;
      unsubscribe();
    },
  };
}

function getMemberScope(services: Services): MemberScope {
  const state = services.session.getValue();
  if (state.status !== 'signedIn') {
    throw new DomainError('signInRequired');
  }
  return { ...services, user: state.profile.user };
}
