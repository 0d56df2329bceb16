import type {
  CallableRequest,
  Credentials,
} from '../../../domain/api/requests';
import type { Language } from '../../../domain/schemas/primitives';
import { callFunction } from '../../services/firebase/call-function';
import { requestPasswordReset } from '../../services/session/account-actions';
import { baseApi, defineMutation } from '../base-api';

export const {
  useSignInMutation,
  useCreateOrganisationMutation,
  useJoinWithInviteMutation,
  useRequestPasswordResetMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    signIn: defineMutation(
      build,
      async ({ session }, credentials: Credentials) => {
        await session.signIn(credentials);
        return null;
      },
    ),
    createOrganisation: defineMutation(
      build,
      async (
        { firebase, session },
        request: CallableRequest<'createOrganisation'>,
      ) => {
        await callFunction(firebase, 'createOrganisation', request);
        await session.signIn(request);
        return null;
      },
    ),
    joinWithInvite: defineMutation(
      build,
      async (
        { firebase, session },
        request: CallableRequest<'joinWithInvite'>,
      ) => {
        await callFunction(firebase, 'joinWithInvite', request);
        await session.signIn(request);
        return null;
      },
    ),
    requestPasswordReset: defineMutation(
      build,
      async (
        { firebase },
        { email, language }: { email: string; language: Language },
      ) => {
        await requestPasswordReset(firebase, email, language);
        return null;
      },
    ),
  }),
});
