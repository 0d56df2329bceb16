import { useTranslation } from 'react-i18next';
import { hasBeenEmployee, isActiveEmployee } from '../../domain/admin/members';
import {
  useGetMembersQuery,
  useGetTeamsQuery,
} from '../redux/endpoints/people-endpoints';

export interface ReportScope {
  teamId: string | null;
  userId: string | null;
}

interface ReportScopeOption extends ReportScope {
  value: string;
  label: string;
  description: string;
}

export function getScopeValue({ teamId, userId }: ReportScope): string {
  return userId ?? teamId ?? 'everyone';
}

/** Everyone, then each team, then each person who has ever been an employee. */
export function useReportScopes(): ReportScopeOption[] {
  const { t } = useTranslation('reports');
  const { data: teams = [] } = useGetTeamsQuery();
  const { data: members = [] } = useGetMembersQuery();
  const employees = members.filter(hasBeenEmployee);
  const currentEmployees = employees.filter(isActiveEmployee);

  const options = [
    {
      teamId: null,
      userId: null,
      label: t('scope.everyone'),
      description: t('scope.peopleCount', { count: currentEmployees.length }),
    },
    ...teams.map(team => ({
      teamId: team.id,
      userId: null,
      label: team.name,
      description: t('scope.peopleCount', {
        count: currentEmployees.filter(user => user.teamId === team.id).length,
      }),
    })),
    ...employees.map(user => ({
      teamId: null,
      userId: user.id,
      label: user.name,
      description: user.teamName ?? user.email,
    })),
  ];
  return options.map(option => ({ ...option, value: getScopeValue(option) }));
}
