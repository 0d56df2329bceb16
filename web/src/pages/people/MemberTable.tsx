import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import {
  indexLatestConsents,
  isActiveEmployee,
  type MemberAction,
} from '../../../../domain/admin/members';
import {
  getConsentStatus,
  type ConsentStatus,
} from '../../../../domain/consent/consent-status';
import type { LivePerson } from '../../../../domain/live/live-person';
import type { Consent } from '../../../../domain/schemas/consent';
import type { User } from '../../../../domain/schemas/user';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useMemberDescription } from '../../../../src/hooks/use-member-description';
import { useProfile } from '../../../../src/hooks/use-profile';
import { getEmployeePath } from '../../app/paths';
import { ConsentBadge } from '../../components/people/ConsentBadge';
import { MemberStatusBadge } from '../../components/people/MemberStatusBadge';
import { PersonCell } from '../../components/people/PersonCell';
import { DataTable, type Column } from '../../components/table/DataTable';
import { EmptyCell } from '../../components/table/EmptyCell';
import { MemberActionDialog } from '../employee/MemberActionDialog';
import { MemberMenu } from '../employee/MemberMenu';

interface MemberTableProps {
  members: User[];
  consents: Consent[];
  livePeople: LivePerson[];
  now: number;
}

interface MemberRow {
  user: User;
  livePerson: LivePerson | undefined;
  /** Null for a member who is not asked for consent. */
  consentStatus: ConsentStatus | null;
}

interface MemberChoice {
  userId: string;
  action: MemberAction;
}

function useColumns(
  now: number,
  onChoose: (choice: MemberChoice) => void,
): Column<MemberRow>[] {
  const { t } = useTranslation(['web', 'people']);
  const { formatLastSeen } = useFormatters();
  const describeMember = useMemberDescription();
  const describeRow = (row: MemberRow) =>
    describeMember(row.user, row.livePerson);
  return [
    {
      key: 'name',
      header: t('columns.name'),
      getSortValue: ({ user }) => user.name,
      render: ({ user }) => (
        <PersonCell
          name={user.name}
          detail={user.email}
          path={getEmployeePath(user.id)}
        />
      ),
    },
    {
      key: 'team',
      header: t('people:team.label'),
      width: '15%',
      getSortValue: ({ user }) => user.teamName,
      render: ({ user }) =>
        user.teamName === null ? (
          <EmptyCell />
        ) : (
          <span title={user.teamName}>{user.teamName}</span>
        ),
    },
    {
      key: 'status',
      header: t('columns.status'),
      width: '17%',
      getSortValue: describeRow,
      render: row => (
        <MemberStatusBadge
          state={row.livePerson?.state}
          label={describeRow(row)}
        />
      ),
    },
    {
      key: 'consent',
      header: t('navigation.consent'),
      width: '18%',
      getSortValue: ({ consentStatus }) => consentStatus,
      render: ({ consentStatus }) =>
        consentStatus === null ? (
          <EmptyCell />
        ) : (
          <ConsentBadge status={consentStatus} />
        ),
    },
    {
      key: 'lastSeen',
      header: t('columns.lastSeen'),
      width: 118,
      getSortValue: ({ livePerson }) => livePerson?.lastSeenAt ?? null,
      render: ({ livePerson }) =>
        livePerson?.lastSeenAt ? (
          formatLastSeen(livePerson.lastSeenAt, now)
        ) : (
          <EmptyCell />
        ),
    },
    {
      key: 'actions',
      header: t('columns.actions'),
      isHeaderHidden: true,
      width: 62,
      render: ({ user }) => (
        <MemberMenu
          member={user}
          onChoose={action => onChoose({ userId: user.id, action })}
        />
      ),
    },
  ];
}

export function MemberTable({
  members,
  consents,
  livePeople,
  now,
}: MemberTableProps): JSX.Element {
  const { t } = useTranslation('people');
  const { settings } = useProfile();
  const navigate = useNavigate();
  // The dialog is outside its row, which a live change can sort out of the rendered rows.
  const [choice, setChoice] = useState<MemberChoice | null>(null);
  const chosenMember = members.find(({ id }) => id === choice?.userId);
  const latestConsents = indexLatestConsents(consents);
  const livePeopleById = new Map(
    livePeople.map(person => [person.user.id, person]),
  );
  const rows = members.map(user => ({
    user,
    livePerson: livePeopleById.get(user.id),
    consentStatus: isActiveEmployee(user)
      ? getConsentStatus(latestConsents.get(user.id) ?? null, settings, user)
      : null,
  }));
  return (
    <>
      <DataTable
        label={t('sections.members')}
        columns={useColumns(now, setChoice)}
        rows={rows}
        getRowKey={({ user }) => user.id}
        defaultSort="name"
        onRowClick={({ user }) => void navigate(getEmployeePath(user.id))}
      />
      {choice && chosenMember && (
        <MemberActionDialog
          action={choice.action}
          member={chosenMember}
          onClose={() => setChoice(null)}
        />
      )}
    </>
  );
}
