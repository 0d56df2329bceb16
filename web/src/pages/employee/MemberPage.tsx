import { Button, Group } from '@mantine/core';
import { ChevronDown } from 'lucide-react';
import { useState, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberAction } from '../../../../domain/admin/members';
import type { User } from '../../../../domain/schemas/user';
import { useConsentSummary } from '../../../../src/hooks/use-consent-summary';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useLivePeople } from '../../../../src/hooks/use-live-people';
import { useMemberDescription } from '../../../../src/hooks/use-member-description';
import { useNow } from '../../../../src/hooks/use-now';
import { Page } from '../../components/layout/Page';
import { BatteryLevel } from '../../components/people/BatteryLevel';
import { ConsentBadge } from '../../components/people/ConsentBadge';
import { MemberStatusBadge } from '../../components/people/MemberStatusBadge';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { MemberActionDialog } from './MemberActionDialog';
import { MemberMenu } from './MemberMenu';

function ConsentSummary({ member }: { member: User }): JSX.Element | undefined {
  const summary = useConsentSummary(member);
  return (
    summary && <ConsentBadge status={summary.status} label={summary.label} />
  );
}

/** A page whose header says who `member` is, what their phone last reported, and their consent. */
export function MemberPage({
  member,
  children,
}: {
  member: User;
  children: ReactNode;
}): JSX.Element {
  const { t } = useTranslation(['web', 'liveMap']);
  const { formatLastSeen } = useFormatters();
  const describeMember = useMemberDescription();
  const [openAction, setOpenAction] = useState<MemberAction | null>(null);
  const now = useNow();
  const livePerson = useLivePeople(now).currentData?.find(
    ({ user }) => user.id === member.id,
  );
  const { state, lastSeenAt = null, battery = null } = livePerson ?? {};
  const details = [
    member.teamName,
    member.email,
    lastSeenAt &&
      t('liveMap:lastSeen', { time: formatLastSeen(lastSeenAt, now) }),
  ];
  const description = describeMember(member, livePerson);

  return (
    <Page
      title={member.name}
      leading={<PersonAvatar name={member.name} state={state} size={60} />}
      description={
        <Group gap="4px 8px">
          {description !== member.email && (
            <MemberStatusBadge state={state} label={description} />
          )}
          {member.role === 'employee' && <ConsentSummary member={member} />}
          {battery !== null && <BatteryLevel percent={battery} />}
          <span>{details.filter(Boolean).join(' · ')}</span>
        </Group>
      }
      actions={
        <MemberMenu
          member={member}
          button={
            <Button variant="default" rightSection={<ChevronDown size={16} />}>
              {t('columns.actions')}
            </Button>
          }
          onChoose={setOpenAction}
        />
      }
    >
      {children}
      {openAction !== null && (
        <MemberActionDialog
          action={openAction}
          member={member}
          onClose={() => setOpenAction(null)}
        />
      )}
    </Page>
  );
}
