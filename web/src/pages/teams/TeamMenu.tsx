import { Clock, Pencil, Trash } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../../domain/schemas/organisation';
import { useDeleteTeam } from '../../../../src/hooks/use-team-forms';
import { useToast } from '../../../../src/hooks/use-toast';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { RowMenu } from '../../components/table/RowMenu';
import { TeamHoursDialog } from './TeamHoursDialog';
import { TeamNameDialog } from './TeamNameDialog';

interface TeamMenuProps {
  team: Team;
  memberCount: number;
}

export function TeamMenu({ team, memberCount }: TeamMenuProps): JSX.Element {
  const { t } = useTranslation(['people', 'common']);
  const { showError } = useToast();
  const deleteTeam = useDeleteTeam(team.id);
  const [openDialog, setOpenDialog] = useState<
    'rename' | 'hours' | 'delete' | null
  >(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <RowMenu
        label={t('team.options', { name: team.name })}
        items={[
          {
            icon: Pencil,
            label: t('team.rename'),
            onClick: () => setOpenDialog('rename'),
          },
          {
            icon: Clock,
            label: t('team.hours'),
            onClick: () => setOpenDialog('hours'),
          },
          {
            icon: Trash,
            label: t('team.delete'),
            isDestructive: true,
            onClick: () =>
              memberCount > 0
                ? showError('teamNotEmpty')
                : setOpenDialog('delete'),
          },
        ]}
      />
      {openDialog === 'rename' && (
        <TeamNameDialog team={team} onClose={closeDialog} />
      )}
      {openDialog === 'hours' && (
        <TeamHoursDialog
          team={team}
          memberCount={memberCount}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={t('team.deleteTitle', { name: team.name })}
          message={t('team.deleteMessage')}
          actionLabel={t('common:delete')}
          onConfirm={deleteTeam}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
