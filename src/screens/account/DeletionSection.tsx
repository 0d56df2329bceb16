import Trash from 'lucide-react-native/icons/trash';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { Section } from '../../components/layout/Section';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useProfile } from '../../hooks/use-profile';
import { useGetMembersQuery } from '../../redux/endpoints/people-endpoints';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DeleteOrganisationSheet } from './DeleteOrganisationSheet';
import { HandOverSheet } from './HandOverSheet';

export function DeletionSection(): JSX.Element {
  const { t } = useTranslation('privacy');
  const { user } = useProfile();
  const [openSheet, setOpenSheet] = useState<
    'account' | 'organisation' | 'handOver' | null
  >(null);
  const { data: members } = useGetMembersQuery(undefined, {
    skip: user.role !== 'admin',
  });
  const colleagues =
    members?.filter(({ id, active }) => active && id !== user.id) ?? [];
  // Until the members are known, the server's own check refuses the last admin.
  const isLastAdmin =
    members !== undefined && colleagues.every(({ role }) => role !== 'admin');

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Section title={t('account.leaving')}>
      {isLastAdmin ? (
        <>
          <Notice message={t('account.lastAdmin')} />
          <ListGroup>
            {colleagues.length > 0 && (
              <ListRow
                icon={UserCog}
                title={t('handOver.title')}
                onPress={() => setOpenSheet('handOver')}
              />
            )}
            <ListRow
              isDestructive
              icon={Trash}
              title={t('deleteOrganisation.title')}
              onPress={() => setOpenSheet('organisation')}
            />
          </ListGroup>
        </>
      ) : (
        <ListGroup>
          <ListRow
            isDestructive
            icon={Trash}
            title={t('deleteAccount.title')}
            onPress={() => setOpenSheet('account')}
          />
        </ListGroup>
      )}
      {openSheet === 'account' && <DeleteAccountSheet onClose={closeSheet} />}
      {openSheet === 'organisation' && (
        <DeleteOrganisationSheet onClose={closeSheet} />
      )}
      {openSheet === 'handOver' && (
        <HandOverSheet candidates={colleagues} onClose={closeSheet} />
      )}
    </Section>
  );
}
