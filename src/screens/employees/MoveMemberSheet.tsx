import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/schemas/user';
import { Notice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';
import { useMemberMove } from '../../hooks/use-member-actions';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Typography } from '../../components/text/Typography';
import { useGetTeamsQuery } from '../../redux/endpoints/people-endpoints';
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
  const teamsQuery = useGetTeamsQuery();
  const { teamId, setTeamId, hoursNote, consentWarning, moveMember } =
    useMemberMove(member);

  return (
    <ConfirmSheet
      isVisible
      icon={ArrowRightLeft}
      title={t('actions.move')}
      message={t('move.message', { name: member.name })}
      confirmLabel={t('move.action')}
      isConfirmDisabled={teamId === member.teamId}
      onConfirm={() => moveMember().then(onDone)}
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
        {hoursNote}
      </Typography>
      {consentWarning !== null && (
        <Notice tone="warning" icon={ShieldAlert} message={consentWarning} />
      )}
    </ConfirmSheet>
  );
}
