import { strToU8, zipSync } from 'fflate';
import { ShieldAlert } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { doHoursNeedConsent } from '../../../../domain/admin/settings-effects';
import type { User } from '../../../../domain/schemas/user';
import { getTeamHours } from '../../../../domain/time/work-schedule';
import {
  useAccessActions,
  type AccessAction,
} from '../../../../src/hooks/use-access-actions';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useProfile } from '../../../../src/hooks/use-profile';
import { useToast } from '../../../../src/hooks/use-toast';
import { useMoveEmployeeMutation } from '../../../../src/redux/endpoints/people-endpoints';
import { useExportPersonalDataMutation } from '../../../../src/redux/endpoints/privacy-endpoints';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Notice } from '../../components/feedback/Notice';
import { TeamSelect } from '../../components/forms/TeamSelect';
import { downloadFile } from '../../download-file';

export interface MemberDialogProps {
  member: User;
  onClose: () => void;
}

export function AccessDialog({
  member: { id, name },
  action,
  onClose,
}: MemberDialogProps & { action: AccessAction }): JSX.Element {
  const { t } = useTranslation('people');
  const { showToast } = useToast();
  const sendRequest = useAccessActions(id)[action];
  return (
    <ConfirmDialog
      isDestructive={action === 'deactivate' || action === 'removeAdmin'}
      title={t(`confirm.${action}.title`, { name })}
      message={t(`confirm.${action}.message`)}
      actionLabel={t(`confirm.${action}.action`)}
      onConfirm={async () => {
        await sendRequest();
        showToast(t(`confirm.${action}.done`, { name }));
      }}
      onClose={onClose}
    />
  );
}

export function MoveDialog({
  member,
  onClose,
}: MemberDialogProps): JSX.Element {
  const { t } = useTranslation('people');
  const [teamId, setTeamId] = useState(member.teamId);
  const [moveEmployee] = useMoveEmployeeMutation();
  const { showToast } = useToast();
  const { formatWorkHours } = useFormatters();
  const { settings } = useProfile();
  const hours = getTeamHours(settings, teamId);
  const { name } = member;
  return (
    <ConfirmDialog
      title={t('actions.move')}
      message={t('move.message', { name })}
      actionLabel={t('move.action')}
      onConfirm={async () => {
        await moveEmployee({ userId: member.id, teamId }).unwrap();
        showToast(t('move.done'));
      }}
      onClose={onClose}
    >
      <TeamSelect
        data-autofocus
        label={t('team.label')}
        description={t('move.hours', { hours: formatWorkHours(hours) })}
        nullLabel={t('groups.noTeam')}
        value={teamId}
        onChange={setTeamId}
      />
      {doHoursNeedConsent(settings, member.teamId, hours) && (
        <Notice tone="warning" icon={ShieldAlert}>
          {t('move.needsConsent', { name })}
        </Notice>
      )}
    </ConfirmDialog>
  );
}

export function DownloadDataDialog({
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
