import { Ban, RotateCw } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invite } from '../../../../domain/schemas/invite';
import { useInviteActions } from '../../../../src/hooks/use-invite-actions';
import { useToast, useToastAction } from '../../../../src/hooks/use-toast';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { RowMenu } from '../../components/table/RowMenu';

export function InviteMenu({
  invite: { code, email },
}: {
  invite: Invite;
}): JSX.Element {
  const { t } = useTranslation('people');
  const { showToast } = useToast();
  const { resendInvite, revokeInvite } = useInviteActions(code);
  const [isRevoking, setIsRevoking] = useState(false);
  const resend = useToastAction(async () => {
    const { isMailSent } = await resendInvite();
    if (isMailSent) {
      showToast(t('invite.sent'));
    } else {
      showToast(t('invite.mailFailedNotice'), 'warning');
    }
  });

  return (
    <>
      <RowMenu
        label={t('team.options', { name: email })}
        items={[
          {
            icon: RotateCw,
            label: t('invite.resend'),
            onClick: () => resend.run(),
          },
          {
            icon: Ban,
            label: t('invite.revoke'),
            isDestructive: true,
            onClick: () => setIsRevoking(true),
          },
        ]}
      />
      {isRevoking && (
        <ConfirmDialog
          isDestructive
          title={t('invite.revokeTitle')}
          message={t('invite.revokeMessage', { email })}
          actionLabel={t('invite.revoke')}
          onConfirm={revokeInvite}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}
