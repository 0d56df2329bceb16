import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { listLeaveNewestFirst } from '../../../domain/admin/members';
import type { LeavePeriod, User } from '../../../domain/schemas/user';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { useRemoveLeaveMutation } from '../../redux/endpoints/settings-endpoints';
import { AddLeaveSheet } from './AddLeaveSheet';

interface LeaveSheetProps {
  member: User;
  onClose: () => void;
}

export function LeaveSheet({ member, onClose }: LeaveSheetProps): JSX.Element {
  const { t } = useTranslation('people');
  const { formatDateRange } = useFormatters();
  const [removeLeave] = useRemoveLeaveMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [leaveToRemove, setLeaveToRemove] = useState<LeavePeriod | null>(null);
  const newestFirst = listLeaveNewestFirst(member);

  return (
    <ModalSheet
      isVisible
      icon={TreePalm}
      title={t('actions.leave')}
      subtitle={member.name}
      onClose={onClose}
      footer={
        <PillButton
          icon={Plus}
          label={t('leave.add')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <Typography color="textSecondary">{t('leave.explanation')}</Typography>
      <ListGroup isPlain>
        {newestFirst.length === 0 && <ListRow title={t('leave.empty')} />}
        {newestFirst.map(leave => (
          <ListRow
            key={leave.id}
            title={formatDateRange(leave)}
            subtitle={leave.note || undefined}
            trailing={
              <IconButton
                icon={Trash}
                color="textSecondary"
                label={t('leave.remove', { dates: formatDateRange(leave) })}
                onPress={() => setLeaveToRemove(leave)}
              />
            }
          />
        ))}
      </ListGroup>
      {isAdding && (
        <AddLeaveSheet member={member} onClose={() => setIsAdding(false)} />
      )}
      {leaveToRemove !== null && (
        <ConfirmSheet
          isVisible
          isDestructive
          icon={Trash}
          title={t('leave.removeTitle')}
          message={t('leave.removeMessage', {
            dates: formatDateRange(leaveToRemove),
          })}
          confirmLabel={t('leave.removeAction')}
          onConfirm={() =>
            removeLeave({
              userId: member.id,
              leaveId: leaveToRemove.id,
            }).unwrap()
          }
          onClose={() => setLeaveToRemove(null)}
        />
      )}
    </ModalSheet>
  );
}
