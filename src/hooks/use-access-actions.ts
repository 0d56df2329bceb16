import type { MemberAction } from '../../domain/admin/members';
import {
  useDeactivateEmployeeMutation,
  useReactivateEmployeeMutation,
  useSetMemberRoleMutation,
} from '../redux/endpoints/people-endpoints';

/** The actions that need a confirmation and no other input. */
export type AccessAction = Extract<
  MemberAction,
  'makeAdmin' | 'removeAdmin' | 'deactivate' | 'reactivate'
>;

/** The request behind each action. Each rejects with a `Failure`. */
export function useAccessActions(
  userId: string,
): Record<AccessAction, () => Promise<unknown>> {
  const [setMemberRole] = useSetMemberRoleMutation();
  const [deactivateEmployee] = useDeactivateEmployeeMutation();
  const [reactivateEmployee] = useReactivateEmployeeMutation();
  return {
    makeAdmin: () => setMemberRole({ userId, role: 'admin' }).unwrap(),
    removeAdmin: () => setMemberRole({ userId, role: 'employee' }).unwrap(),
    deactivate: () => deactivateEmployee({ userId }).unwrap(),
    reactivate: () => reactivateEmployee({ userId }).unwrap(),
  };
}
