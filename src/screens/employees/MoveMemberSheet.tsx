import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { doHoursNeedConsent } from '../../../domain/admin/settings-effects';
import type { User } from '../../../domain/schemas/user';
import { getTeamHours } from '../../../domain/time/work-schedule';
import { Notice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';
import { useToast } from '../../hooks/use-toast';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { useProfile } from '../../hooks/use-profile';
import {
  useGetTeamsQuery,
  useMoveEmployeeMutation,
} from '../../redux/endpoints/people-endpoints';
import { SIZES } from '../../themes/tokens';
import { TeamField } from '../people/TeamField';

interface MoveMemberSheetProps {
  member: User;
  onDone: () => void;
  onClose: () => void;
}

export function MoveMemberSheet({
  member,
  onDone,
  onClose,
}: MoveMemberSheetProps): JSX.Element {
  const { t } = useTranslation('people');
  const { settings } = useProfile();
  const { formatWorkHours } = useFormatters();
  const { showToast } = useToast();
  const teamsQuery = useGetTeamsQuery();
  const [moveEmployee] = useMoveEmployeeMutation();
  const [teamId, setTeamId] = useState(member.teamId);
  const hours = getTeamHours(settings, teamId);

  async function confirmMove(): Promise<void> {
    await moveEmployee({ userId: member.id, teamId }).unwrap();
    onDone();
    showToast(t('move.done'));
  }

  return (
    <ConfirmSheet
      isVisible
      icon={ArrowRightLeft}
      title={t('actions.move')}
      message={t('move.message', { name: member.name })}
      confirmLabel={t('move.action')}
      onConfirm={confirmMove}
      onClose={onClose}
    >
      <QueryState query={teamsQuery} skeletonHeights={[SIZES.control]}>
        {teams => (
          <TeamField
            teams={teams}
            noTeamLabel={t('groups.noTeam')}
            value={teamId}
            onChange={setTeamId}
          />
        )}
      </QueryState>
      <Typography variant="secondary" color="textSecondary">
        {t('move.hours', { hours: formatWorkHours(hours) })}
      </Typography>
      {doHoursNeedConsent(settings, member.teamId, hours) && (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          message={t('move.needsConsent', { name: member.name })}
        />
      )}
    </ConfirmSheet>
  );
}
