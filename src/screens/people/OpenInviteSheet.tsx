import Ban from 'lucide-react-native/icons/ban';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invite } from '../../../domain/schemas/invite';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { InlineError } from '../../components/feedback/InlineError';
import { useToast } from '../../hooks/use-toast';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useLanguage } from '../../hooks/use-language';
import {
  useResendInviteMutation,
  useRevokeInviteMutation,
} from '../../redux/endpoints/people-endpoints';
import { InviteCodeSheet } from './InviteCodeSheet';

interface OpenInviteSheetProps {
  invite: Invite;
  onClose: () => void;
}

/** An invite from earlier, which can be resent or revoked. */
export function OpenInviteSheet({
  invite,
  onClose,
}: OpenInviteSheetProps): JSX.Element {
  const { t } = useTranslation('people');
  const language = useLanguage();
  const { showToast } = useToast();
  const [resendInvite, resending] = useResendInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const [isRevoking, setIsRevoking] = useState(false);
  const { code, email } = invite;

  async function confirmRevoke(): Promise<void> {
    await revokeInvite({ code }).unwrap();
    onClose();
    showToast(t('invite.revoked'));
  }

  return (
    <InviteCodeSheet
      {...(resending.data ?? { invite, isMailSent: null })}
      onClose={onClose}
    >
      <InlineError error={resending.error} />
      <ButtonRow>
        <PillButton
          isCompact
          variant="secondary"
          icon={RotateCw}
          label={t('invite.resend')}
          isLoading={resending.isLoading}
          onPress={() => void resendInvite({ code, language })}
        />
        <PillButton
          isCompact
          variant="danger"
          icon={Ban}
          label={t('invite.revoke')}
          onPress={() => setIsRevoking(true)}
        />
      </ButtonRow>
      <ConfirmSheet
        isDestructive
        isVisible={isRevoking}
        icon={Ban}
        title={t('invite.revokeTitle')}
        message={t('invite.revokeMessage', { email })}
        confirmLabel={t('invite.revoke')}
        onConfirm={confirmRevoke}
        onClose={() => setIsRevoking(false)}
      />
    </InviteCodeSheet>
  );
}
