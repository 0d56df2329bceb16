import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Chip } from '../../components/inputs/Chip';
import { ChipRow } from '../../components/inputs/ChipRow';
import { Screen } from '../../components/layout/Screen';
import { TitleHeader } from '../../components/layout/TitleHeader';
import {
  useGetMembersQuery,
  useGetOpenInvitesQuery,
} from '../../redux/endpoints/people-endpoints';
import { ConsentRecordList } from './ConsentRecordList';
import { InviteList } from './InviteList';
import { MemberList } from './MemberList';
import { NewInviteSheet } from './NewInviteSheet';

const SECTIONS = ['members', 'invites', 'consents'] as const;
type PeopleSection = (typeof SECTIONS)[number];

export function PeopleScreen(): JSX.Element {
  const { t } = useTranslation('people');
  const [section, setSection] = useState<PeopleSection>('members');
  const [isInviting, setIsInviting] = useState(false);
  const counts = {
    members: useGetMembersQuery().currentData?.filter(member => member.active)
      .length,
    invites: useGetOpenInvitesQuery().currentData?.length,
    consents: undefined,
  };
  const startInvite = () => setIsInviting(true);

  return (
    <Screen>
      <TitleHeader
        title={t('title')}
        action={
          <PillButton
            isCompact
            icon={UserPlus}
            label={t('invite.action')}
            onPress={startInvite}
          />
        }
      />
      <ChipRow label={t('sections.label')}>
        {SECTIONS.map(option => (
          <Chip
            key={option}
            label={t(`sections.${option}`)}
            count={counts[option]}
            isSelected={option === section}
            onPress={() => setSection(option)}
          />
        ))}
      </ChipRow>
      {section === 'members' && <MemberList onInvite={startInvite} />}
      {section === 'invites' && <InviteList onInvite={startInvite} />}
      {section === 'consents' && <ConsentRecordList />}
      {isInviting && <NewInviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
