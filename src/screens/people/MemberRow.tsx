import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { isActiveEmployee } from '../../../domain/admin/members';
import { getConsentStatus } from '../../../domain/consent/consent-status';
import type { LivePerson } from '../../../domain/live/live-person';
import type { Consent } from '../../../domain/schemas/consent';
import type { User } from '../../../domain/schemas/user';
import { Avatar } from '../../components/badges/Avatar';
import { useMemberDescription } from '../../hooks/use-member-description';
import { useProfile } from '../../hooks/use-profile';
import { ConsentBadge } from './ConsentBadge';
import { PersonListRow } from './PersonListRow';

interface MemberRowProps {
  member: User;
  /** Undefined for admins and former members. */
  livePerson: LivePerson | undefined;
  consent: Consent | null;
}

export function MemberRow({
  member,
  livePerson,
  consent,
}: MemberRowProps): JSX.Element {
  const navigation = useNavigation();
  const { settings } = useProfile();
  const describeMember = useMemberDescription();
  return (
    <PersonListRow
      leading={<Avatar name={member.name} status={livePerson?.state} />}
      title={member.name}
      subtitle={describeMember(member, livePerson)}
      badge={
        isActiveEmployee(member) && (
          <ConsentBadge status={getConsentStatus(consent, settings, member)} />
        )
      }
      onPress={() =>
        navigation.navigate('EmployeeDetail', { userId: member.id })
      }
    />
  );
}
