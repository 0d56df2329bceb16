import { Ban, RotateCw } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invite } from '../../../../domain/schemas/invite';
import { useLanguage } from '../../../../src/hooks/use-language';
import { useToast, useToastAction } from '../../../../src/hooks/use-toast';
import {
  useResendInviteMutation,
  useRevokeInviteMutation,
} from '../../../../src/redux/endpoints/people-endpoints';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { RowMenu } from '../../components/table/RowMenu';

export function InviteMenu({
  invite: { code, email },
}: {
  invite: Invite;
}): JSX.Element {
  const { t } = useTranslation('people');
  const language = useLanguage();
  const { showToast } = useToast();
  const [resendInvite] = useResendInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const [isRevoking, setIsRevoking] = useState(false);
  const resend = useToastAction(async () => {
    const { isMailSent } = await resendInvite({ code, language }).unwrap();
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
          onConfirm={async () => {
            await revokeInvite({ code }).unwrap();
            showToast(t('invite.revoked'));
          }}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}
