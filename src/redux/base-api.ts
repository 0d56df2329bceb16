import { nanoid } from '@reduxjs/toolkit';
import {
  copyWithStructuralSharing,
  createApi,
  fakeBaseQuery,
  type EndpointBuilder,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import type { CallableName, CallableRequest } from '../../domain/api/requests';
import type { CallableResponse } from '../../domain/api/responses';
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
import type { SessionService } from '../services/session/session-contract';

/** The thunk middleware's extra argument. */
export interface Services extends ListenerDependencies {
  session: SessionService;
  connectivityMonitor: ConnectivityMonitor;
}

const baseQuery = fakeBaseQuery<Failure>();

type Builder = EndpointBuilder<typeof baseQuery, 'LiveQuery', 'api'>;

type Operation<Result, Argument> = (
  services: Services,
  argument: Argument,
) => Promise<Result>;

/** Endpoints are injected by the files in `endpoints/`. Every error is a `Failure`. */
export const baseApi = createApi({
  baseQuery,
  refetchOnReconnect: true,
  tagTypes: ['LiveQuery'],
  endpoints: () => ({}),
});

export function defineMutation<Result, Argument>(
  build: Builder,
  operation: Operation<Result, Argument>,
) {
  return build.mutation<Result, Argument>({
    queryFn: (argument, { extra }) =>
      runOperation(operation, extra as Services, argument),
  });
}

export function defineCallableMutation<Name extends CallableName>(
  build: Builder,
  name: Name,
) {
  return defineMutation(build, createCallableOperation(name));
}

/** Its result does not outlive the component, so every opening asks the server. */
export function defineCallableQuery<Name extends CallableName>(
  build: Builder,
  name: Name,
) {
  return build.query<CallableResponse<Name>, CallableRequest<Name>>({
    queryFn: (request, { extra }) =>
      runOperation(createCallableOperation(name), extra as Services, request),
    keepUnusedDataFor: 0,
  });
}

/**
 * A query that stays current while a component uses it. The SDK serves both
 * listeners from one server target, so its documents are read once. Only a
 * refetch can set or clear the query's error, so the listener asks for one
 * when it fails and when it recovers.
 */
export function defineLiveQuery<Result, Argument = void>(
  build: Builder,
  watch: (scope: MemberScope, argument: Argument) => LiveSource<Result>,
): QueryDefinition<
  NoInfer<Argument>,
  typeof baseQuery,
  'LiveQuery',
  Result,
  'api'
> {
  const readValue: Operation<Result, Argument> = (services, argument) =>
    readFirstValue(watch(getMemberScope(services), argument));
  const tags = [{ type: 'LiveQuery' as const, id: nanoid() }];

  return build.query<Result, Argument>({
    providesTags: tags,
    queryFn: (argument, { extra }) =>
      runOperation(readValue, extra as Services, argument),

    async onCacheEntryAdded(argument, lifecycle) {
      const services = lifecycle.extra as Services;
      await services.session.waitForAuth();
      if (services.session.getValue().status !== 'signedIn') {
        return;
      }
      const refetch = () =>
        lifecycle.dispatch(baseApi.util.invalidateTags(tags));
      const unsubscribe = watch(getMemberScope(services), argument)(
        value => {
          const { data, isError } = lifecycle.getCacheEntry();
          if (isError) {
            refetch();
          } else if (data !== undefined) {
            // Unchanged documents keep their identity, so their rows do not render again.
            lifecycle.updateCachedData(() =>
              copyWithStructuralSharing(data, value),
            );
          }
        },
        () => {
          if (lifecycle.getCacheEntry().isSuccess) {
            refetch();
          }
        },
      );
      await lifecycle.cacheEntryRemoved;
      unsubscribe();
    },
  });
}

function createCallableOperation<Name extends CallableName>(
  name: Name,
): Operation<CallableResponse<Name>, CallableRequest<Name>> {
  return ({ firebase }, request) => callFunction(firebase, name, request);
}

async function runOperation<Result, Argument>(
  operation: Operation<Result, Argument>,
  services: Services,
  argument: Argument,
): Promise<{ data: Result } | { error: Failure }> {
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
}

function getMemberScope(services: Services): MemberScope {
  const state = services.session.getValue();
  if (state.status !== 'signedIn') {
    throw new DomainError('signInRequired');
  }
  return { ...services, user: state.profile.user };
}
