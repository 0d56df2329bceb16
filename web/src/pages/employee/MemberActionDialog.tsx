import { strToU8, zipSync } from 'fflate';
import { ShieldAlert } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberAction } from '../../../../domain/admin/members';
import type { User } from '../../../../domain/schemas/user';
import {
  useAccessChange,
  useMemberMove,
  type AccessAction,
} from '../../../../src/hooks/use-member-actions';
import { useExportPersonalDataMutation } from '../../../../src/redux/endpoints/privacy-endpoints';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Notice } from '../../components/feedback/Notice';
import { TeamSelect } from '../../components/forms/TeamSelect';
import { downloadFile } from '../../download-file';
import { LeaveDialog } from './LeaveDialog';

interface MemberDialogProps {
  member: User;
  onClose: () => void;
}

function AccessDialog({
  member,
  action,
  onClose,
}: MemberDialogProps & { action: AccessAction }): JSX.Element {
  const { confirmLabel, changeAccess, ...dialogProps } = useAccessChange(
    member,
    action,
  );
  return (
    <ConfirmDialog
      {...dialogProps}
      actionLabel={confirmLabel}
      onConfirm={changeAccess}
      onClose={onClose}
    />
  );
}

function MoveDialog({ member, onClose }: MemberDialogProps): JSX.Element {
  const { t } = useTranslation('people');
  const { teamId, setTeamId, hoursNote, consentWarning, moveMember } =
    useMemberMove(member);
  return (
    <ConfirmDialog
      title={t('actions.move')}
      message={t('move.message', { name: member.name })}
      actionLabel={t('move.action')}
      onConfirm={moveMember}
      onClose={onClose}
    >
      <TeamSelect
        data-autofocus
        label={t('team.label')}
        description={hoursNote}
        nullLabel={t('groups.noTeam')}
        value={teamId}
        onChange={setTeamId}
      />
      {consentWarning && (
        <Notice tone="warning" icon={ShieldAlert}>
          {consentWarning}
        </Notice>
      )}
    </ConfirmDialog>
  );
}

function DownloadDataDialog({
  member,
  onClose,
}: MemberDialogProps): JSX.Element {
  const { t } = useTranslation('people');
  const [exportPersonalData] = useExportPersonalDataMutation();

  async function downloadArchive(): Promise<void> {
    const files = await exportPersonalData(member.id).unwrap();
    const entries = files.map(
      ({ name, content }) => [name, strToU8(content)] as const,
    );
    downloadFile({
      name: `${member.name}.zip`,
      mimeType: 'application/zip',
      content: new Uint8Array(zipSync(Object.fromEntries(entries))),
    });
  }

  return (
    <ConfirmDialog
      title={t('confirm.downloadData.title', { name: member.name })}
      message={t('confirm.downloadData.message')}
      actionLabel={t('confirm.downloadData.action')}
      onConfirm={downloadArchive}
      onClose={onClose}
    />
  );
}

export function MemberActionDialog({
  action,
  ...props
}: MemberDialogProps & { action: MemberAction }): JSX.Element {
  switch (action) {
    case 'move':
      return <MoveDialog {...props} />;
    case 'leave':
      return <LeaveDialog {...props} />;
    case 'downloadData':
      return <DownloadDataDialog {...props} />;
    default:
      return <AccessDialog {...props} action={action} />;
  }
}
