import { where, type QueryConstraint } from 'firebase/firestore';
import type {
  CollectionName,
  DocumentOf,
} from '../../../domain/schemas/collections';
import type { User } from '../../../domain/schemas/user';
import {
  createQuerySource,
  limitFirstValueDelay,
  type ListenerDependencies,
  type LiveSource,
} from '../firebase/live-source';

export interface MemberScope extends ListenerDependencies {
  /** The signed-in person. */
  user: Pick<User, 'id' | 'orgId'>;
}

/** The rules refuse a query that does not name the caller's organisation. */
export function queryOrganisation<Name extends CollectionName>(
  scope: MemberScope,
  name: Name,
  ...constraints: QueryConstraint[]
): LiveSource<DocumentOf<Name>[]> {
  return limitFirstValueDelay(
    createQuerySource(scope, name, [
      where('orgId', '==', scope.user.orgId),
      ...constraints,
    ]),
  );
}
