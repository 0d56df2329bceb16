import { limit, orderBy, where } from 'firebase/firestore';
import type { TextFile } from '../../../domain/text-file';
import { callFunction } from '../firebase/call-function';
import type { FirebaseClient } from '../firebase/firebase-client';
import { queryOrganisation, type MemberScope } from './member-scope';

/** Newest first. A null `userId`, for admins, is everyone. */
export function watchConsents(scope: MemberScope, userId: string | null) {
  return queryOrganisation(
    scope,
    'Consent',
    ...(userId === null ? [] : [where('userId', '==', userId)]),
    orderBy('givenAt', 'desc'),
  );
}

/** The newest `viewCount` views of the signed-in person's routes. */
export function watchRouteViews(scope: MemberScope, viewCount: number) {
  return queryOrganisation(
    scope,
    'RouteView',
    where('userId', '==', scope.user.id),
    orderBy('viewedAt', 'desc'),
    limit(viewCount),
  );
}

export async function readPersonalData(
  firebase: FirebaseClient,
  userId: string,
): Promise<TextFile[]> {
  const files: TextFile[] = [];
  let cursor: string | null = null;
  do {
    const page: { files: TextFile[]; nextCursor: string | null } =
      await callFunction(firebase, 'exportPersonalData', { userId, cursor });
    files.push(...page.files);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return files;
}
