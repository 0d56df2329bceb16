import {
  ArrowRightLeft,
  Download,
  ShieldMinus,
  ShieldUser,
  TreePalm,
  UserCheck,
  UserX,
} from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listMemberActions,
  type MemberAction,
} from '../../../../domain/admin/members';
import type { User } from '../../../../domain/schemas/user';
import { useProfile } from '../../../../src/hooks/use-profile';
import { RowMenu } from '../../components/table/RowMenu';
import { LeaveDialog } from './LeaveDialog';
import {
  AccessDialog,
  DownloadDataDialog,
  MoveDialog,
  type MemberDialogProps,
} from './MemberDialogs';

const ACTION_ICONS = {
  move: ArrowRightLeft,
  leave: TreePalm,
  makeAdmin: ShieldUser,
  removeAdmin: ShieldMinus,
  deactivate: UserX,
  reactivate: UserCheck,
  downloadData: Download,
};

function ActionDialog({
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

export function MemberMenu({
  member,
  button,
}: {
  member: User;
  button?: JSX.Element;
}): JSX.Element {
  const { t } = useTranslation('people');
  const viewer = useProfile().user;
  const [openAction, setOpenAction] = useState<MemberAction | null>(null);
  return (
    <>
      <RowMenu
        label={t('detail.options', { name: member.name })}
        button={button}
        items={listMemberActions(member, viewer.id).map(action => ({
          icon: ACTION_ICONS[action],
          label: t(`actions.${action}`),
          isDestructive: action === 'deactivate',
          onClick: () => setOpenAction(action),
        }))}
      />
      {openAction !== null && (
        <ActionDialog
          action={openAction}
          member={member}
          onClose={() => setOpenAction(null)}
        />
      )}
    </>
  );
}
