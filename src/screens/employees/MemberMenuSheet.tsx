import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Download from 'lucide-react-native/icons/download';
import ShieldMinus from 'lucide-react-native/icons/shield-minus';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listMemberActions,
  type MemberAction,
} from '../../../domain/admin/members';
import type { User } from '../../../domain/schemas/user';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import {
  useAccessChange,
  type AccessAction,
} from '../../hooks/use-member-actions';
import { useProfile } from '../../hooks/use-profile';
import { LeaveSheet } from './LeaveSheet';
import { MoveMemberSheet } from './MoveMemberSheet';

const ACTION_ICONS: Record<MemberAction, LucideIcon> = {
  move: ArrowRightLeft,
  leave: TreePalm,
  makeAdmin: ShieldUser,
  removeAdmin: ShieldMinus,
  deactivate: UserX,
  reactivate: UserCheck,
  downloadData: Download,
};

interface AccessActionSheetProps {
  member: User;
  action: AccessAction;
  onDone: () => void;
  onClose: () => void;
}

function AccessActionSheet({
  member,
  action,
  onDone,
  onClose,
}: AccessActionSheetProps): JSX.Element {
  const { changeAccess, ...confirmation } = useAccessChange(member, action);
  return (
    <ConfirmSheet
      {...confirmation}
      isVisible
      icon={ACTION_ICONS[action]}
      onConfirm={() => changeAccess().then(onDone)}
      onClose={onClose}
    />
  );
}

interface MemberMenuSheetProps {
  member: User;
  /** Runs as the menu closes, since the share sheet and a toast cannot show above it. */
  onDownloadData: () => void;
  onClose: () => void;
}

export function MemberMenuSheet({
  member,
  onDownloadData,
  onClose,
}: MemberMenuSheetProps): JSX.Element {
  const { t } = useTranslation('people');
  const viewer = useProfile().user;
  const [openAction, setOpenAction] = useState<MemberAction | null>(null);
  const closeAction = () => setOpenAction(null);

  function renderActionSheet(action: MemberAction): JSX.Element {
    switch (action) {
      case 'move':
        return (
          <MoveMemberSheet
            member={member}
            onDone={onClose}
            onClose={closeAction}
          />
        );
      case 'leave':
        return <LeaveSheet member={member} onClose={closeAction} />;
      case 'downloadData':
        return (
          <ConfirmSheet
            isVisible
            icon={Download}
            title={t('confirm.downloadData.title', { name: member.name })}
            message={t('confirm.downloadData.message')}
            confirmLabel={t('confirm.downloadData.action')}
            onConfirm={() => {
              onClose();
              onDownloadData();
            }}
            onClose={closeAction}
          />
        );
      default:
        return (
          <AccessActionSheet
            member={member}
            action={action}
            onDone={onClose}
            onClose={closeAction}
          />
        );
    }
  }

  return (
    <ModalSheet
      isVisible
      title={member.name}
      subtitle={member.email}
      onClose={onClose}
    >
      <ListGroup isPlain>
        {listMemberActions(member, viewer.id).map(action => (
          <ListRow
            key={action}
            icon={ACTION_ICONS[action]}
            title={t(`actions.${action}`)}
            isDestructive={action === 'deactivate'}
            onPress={() => setOpenAction(action)}
          />
        ))}
      </ListGroup>
      {openAction !== null && renderActionSheet(openAction)}
    </ModalSheet>
  );
}
