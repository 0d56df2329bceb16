import Ban from 'lucide-react-native/icons/ban';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { SentInvite } from '../../../domain/api/responses';
import type { Invite } from '../../../domain/schemas/invite';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { InlineError } from '../../components/feedback/InlineError';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useInviteActions } from '../../hooks/use-invite-actions';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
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
  const { resendInvite, revokeInvite } = useInviteActions(invite.code);
  const [resentInvite, setResentInvite] = useState<SentInvite | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [isRevoking, setIsRevoking] = useState(false);
  const resending = useAsyncAction(async () => {
    setError(null);
    setResentInvite(await resendInvite());
  }, setError);

  return (
    <InviteCodeSheet
      {...(resentInvite ?? { invite, isMailSent: null })}
      onClose={onClose}
    >
      <InlineError error={error} />
      <ButtonRow>
        <PillButton
          isCompact
          variant="secondary"
          icon={RotateCw}
          label={t('invite.resend')}
          isLoading={resending.isPending}
          onPress={resending.run}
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
        message={t('invite.revokeMessage', { email: invite.email })}
        confirmLabel={t('invite.revoke')}
        onConfirm={() => revokeInvite().then(onClose)}
        onClose={() => setIsRevoking(false)}
      />
    </InviteCodeSheet>
  );
}
