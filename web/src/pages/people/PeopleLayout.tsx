import { Button } from '@mantine/core';
import { FileUp, UserPlus } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Outlet } from 'react-router';
import { PATHS } from '../../app/paths';
import { Page } from '../../components/layout/Page';
import { TabLinks } from '../../components/layout/TabLinks';
import { NewInviteDialog } from '../invites/NewInviteDialog';

/** The header and tabs above members, teams and invites. */
export function PeopleLayout(): JSX.Element {
  const { t } = useTranslation(['people', 'web', 'bulkInvite']);
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Page
      title={t('title')}
      actions={
        <>
          <Button
            component={Link}
            to={PATHS.bulkInvite}
            variant="default"
            leftSection={<FileUp size={16} />}
          >
            {t('bulkInvite:action')}
          </Button>
          <Button
            leftSection={<UserPlus size={16} />}
            onClick={() => setIsInviting(true)}
          >
            {t('invite.title')}
          </Button>
        </>
      }
    >
      <TabLinks
        label={t('title')}
        links={[
          { path: PATHS.people, label: t('sections.members') },
          { path: PATHS.teams, label: t('web:people.teams') },
          { path: PATHS.invites, label: t('sections.invites') },
        ]}
      />
      <Outlet />
      {isInviting && <NewInviteDialog onClose={() => setIsInviting(false)} />}
    </Page>
  );
}
