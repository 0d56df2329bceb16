import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../domain/schemas/organisation';
import { getTeamHours } from '../../../domain/time/work-schedule';
import { InlineError } from '../../components/feedback/InlineError';
import { useDeleteTeam } from '../../hooks/use-team-forms';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useProfile } from '../../hooks/use-profile';
import { TeamHoursSheet } from './TeamHoursSheet';
import { TeamNameSheet } from './TeamNameSheet';

interface TeamMenuSheetProps {
  team: Team;
  /** Active members only: former ones do not keep a team from being deleted. */
  memberCount: number;
  onClose: () => void;
}

export function TeamMenuSheet({
  team,
  memberCount,
  onClose,
}: TeamMenuSheetProps): JSX.Element {
  const { t } = useTranslation(['people', 'common']);
  const { settings } = useProfile();
  const { formatWorkHours } = useFormatters();
  const deleteTeam = useDeleteTeam(team.id);
  const [action, setAction] = useState<'rename' | 'hours' | 'delete' | null>(
    null,
  );
  const closeAction = () => setAction(null);

  return (
    <ModalSheet
      isVisible
      icon={Users}
      title={team.name}
      subtitle={t('team.memberCount', { count: memberCount })}
      onClose={onClose}
    >
      <ListGroup isPlain>
        <ListRow
          icon={Pencil}
          title={t('team.rename')}
          onPress={() => setAction('rename')}
        />
        <ListRow
          icon={Clock}
          title={t('team.hours')}
          subtitle={formatWorkHours(getTeamHours(settings, team.id))}
          onPress={() => setAction('hours')}
        />
        <ListRow
          isDestructive
          icon={Trash}
          title={t('team.delete')}
          onPress={() => setAction('delete')}
        />
      </ListGroup>
      {action === 'delete' && memberCount > 0 && (
        <InlineError error="teamNotEmpty" />
      )}
      {action === 'rename' && (
        <TeamNameSheet team={team} onSaved={onClose} onClose={closeAction} />
      )}
      {action === 'hours' && (
        <TeamHoursSheet
          team={team}
          memberCount={memberCount}
          onSaved={onClose}
          onClose={closeAction}
        />
      )}
      <ConfirmSheet
        isDestructive
        isVisible={action === 'delete' && memberCount === 0}
        icon={Trash}
        title={t('team.deleteTitle', { name: team.name })}
        message={t('team.deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={() => deleteTeam().then(onClose)}
        onClose={closeAction}
      />
    </ModalSheet>
  );
}
