import type { JSX } from 'react';
import type { User } from '../../../../domain/schemas/user';

export function EmployeeAttendance({ member }: { member: User }): JSX.Element {
  return <p>{member.name}</p>;
}
