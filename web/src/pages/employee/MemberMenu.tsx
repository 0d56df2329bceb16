import {
  ArrowRightLeft,
  Download,
  ShieldMinus,
  ShieldUser,
  TreePalm,
  UserCheck,
  UserX,
} from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listMemberActions,
  type MemberAction,
} from '../../../../domain/admin/members';
import type { User } from '../../../../domain/schemas/user';
import { useProfile } from '../../../../src/hooks/use-profile';
import { RowMenu } from '../../components/table/RowMenu';

const ACTION_ICONS = {
  move: ArrowRightLeft,
  leave: TreePalm,
  makeAdmin: ShieldUser,
  removeAdmin: ShieldMinus,
  deactivate: UserX,
  reactivate: UserCheck,
  downloadData: Download,
};

interface MemberMenuProps {
  member: User;
  /** Replaces the ellipsis button. */
  button?: JSX.Element;
  onChoose: (action: MemberAction) => void;
}

export function MemberMenu({
  member,
  button,
  onChoose,
}: MemberMenuProps): JSX.Element {
  const { t } = useTranslation('people');
  const viewer = useProfile().user;
  return (
    <RowMenu
      label={t('detail.options', { name: member.name })}
      button={button}
      items={listMemberActions(member, viewer.id).map(action => ({
        icon: ACTION_ICONS[action],
        label: t(`actions.${action}`),
        isDestructive: action === 'deactivate',
        onClick: () => onChoose(action),
      }))}
    />
  );
}
