import { httpsCallable } from 'firebase/functions';
import type {
  CallableName,
  CallableRequest,
} from '../../../domain/api/requests';
import type { CallableResponse } from '../../../domain/api/responses';
import type { FirebaseClient } from './firebase-client';

export async function callFunction<Name extends CallableName>(
  { functions }: Pick<FirebaseClient, 'functions'>,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(
    functions,
    name,
  );
  return (await callable(request)).data;
}
