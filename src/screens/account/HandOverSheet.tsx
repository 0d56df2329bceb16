import UserCog from 'lucide-react-native/icons/user-cog';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/schemas/user';
import { useToast } from '../../hooks/use-toast';
import { SelectField } from '../../components/inputs/SelectField';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { OptionPickerSheet } from '../../components/sheets/OptionPickerSheet';
import { useSetMemberRoleMutation } from '../../redux/endpoints/people-endpoints';

interface HandOverSheetProps {
  candidates: readonly User[];
  onClose: () => void;
}

export function HandOverSheet({
  candidates,
  onClose,
}: HandOverSheetProps): JSX.Element {
  const { t } = useTranslation('privacy');
  const { showToast } = useToast();
  const [setMemberRole] = useSetMemberRoleMutation();
  const [successor, setSuccessor] = useState<User>();
  const [isPicking, setIsPicking] = useState(false);

  async function handOver({ id, name }: User): Promise<void> {
    await setMemberRole({ userId: id, role: 'admin' }).unwrap();
    showToast(t('handOver.done', { name }));
  }

  return (
    <ConfirmSheet
      isVisible
      icon={UserCog}
      title={t('handOver.title')}
      message={t('handOver.message')}
      confirmLabel={t('handOver.confirm')}
      isConfirmDisabled={successor === undefined}
      onConfirm={() => successor && handOver(successor)}
      onClose={onClose}
    >
      <SelectField
        label={t('handOver.successor')}
        value={successor?.name ?? t('handOver.choose')}
        onPress={() => setIsPicking(true)}
      />
      <OptionPickerSheet
        isVisible={isPicking}
        title={t('handOver.successor')}
        options={candidates.map(({ id, name, email }) => ({
          value: id,
          label: name,
          description: email,
        }))}
        value={successor?.id}
        onSelect={userId =>
          setSuccessor(candidates.find(({ id }) => id === userId))
        }
        onClose={() => setIsPicking(false)}
      />
    </ConfirmSheet>
  );
}
