import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import Share from 'lucide-react-native/icons/share';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { useState, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getInviteStatus } from '../../../domain/admin/invite-status';
import { LIMITS } from '../../../domain/limits';
import { formatInviteCode, type Invite } from '../../../domain/schemas/invite';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { useAsyncAction } from '../../hooks/use-async-action';
import { InlineError } from '../../components/feedback/InlineError';
import { Notice } from '../../components/feedback/Notice';
import { InviteCodeCells } from '../../components/inputs/InviteCodeCells';
import { Column } from '../../components/layout/Stack';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { ModalSheet } from '../../components/sheets/ModalSheet';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { useInviteShareText } from '../../hooks/use-invite-actions';
import { useNow } from '../../hooks/use-now';
import { useRuntime } from '../../hooks/use-runtime';
import { useGetTeamsQuery } from '../../redux/endpoints/people-endpoints';

const APPEARANCES = {
  sent: { icon: MailCheck, tone: 'accent' },
  mailFailed: { icon: MailWarning, tone: 'warning' },
  open: { icon: Mail, tone: 'accent' },
  expired: { icon: MailX, tone: 'warning' },
} as const;

function ShareButtons({ invite }: { invite: Invite }): JSX.Element {
  const { t } = useTranslation('people');
  const { clipboardWriter, fileSharer } = useRuntime().device;
  const shareText = useInviteShareText(invite);
  const [isCopied, setIsCopied] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const sharing = useAsyncAction(() => {
    setError(null);
    return fileSharer.shareText(shareText);
  }, setError);

  function copyCode(): void {
    clipboardWriter.setText(formatInviteCode(invite.code));
    setIsCopied(true);
  }

  return (
    <>
      <InlineError error={error} />
      <ButtonRow>
        <PillButton
          variant="secondary"
          icon={isCopied ? Check : Copy}
          label={t(isCopied ? 'invite.copied' : 'invite.copy')}
          onPress={copyCode}
        />
        <PillButton
          icon={Share}
          label={t('invite.share')}
          onPress={sharing.run}
        />
      </ButtonRow>
    </>
  );
}

interface InviteCodeSheetProps {
  invite: Invite;
  /** The result of mailing it just now; null for an invite from earlier. */
  isMailSent: boolean | null;
  onClose: () => void;
  /** More actions, below the details. */
  children?: ReactNode;
}

export function InviteCodeSheet({
  invite,
  isMailSent,
  onClose,
  children,
}: InviteCodeSheetProps): JSX.Element {
  const { t } = useTranslation('people');
  const { formatDateOf } = useFormatters();
  const team = useGetTeamsQuery().currentData?.find(
    ({ id }) => id === invite.teamId,
  );
  const status = getInviteStatus(invite, isMailSent, useNow());

  return (
    <ModalSheet
      isVisible
      {...APPEARANCES[status]}
      title={t(`invite.${status}`)}
      subtitle={t('invite.recipient', { email: invite.email })}
      onClose={onClose}
      footer={
        status === 'expired' ? undefined : <ShareButtons invite={invite} />
      }
    >
      {status === 'mailFailed' && (
        <Notice tone="warning" message={t('invite.mailFailedNotice')} />
      )}
      {status === 'expired' && (
        <Notice
          tone="warning"
          message={t('invite.expiredNotice', {
            days: LIMITS.inviteValidityDays,
          })}
        />
      )}
      <Column gap="sm">
        <Typography variant="secondary" color="textSecondary">
          {t('invite.code')}
        </Typography>
        <InviteCodeCells code={invite.code} />
        <ListGroup isPlain>
          <ListRow
            icon={Users}
            title={t('team.label')}
            value={team?.name ?? t('groups.noTeam')}
          />
          <ListRow
            icon={CalendarClock}
            title={t(
              status === 'expired' ? 'invite.expiredLabel' : 'invite.expires',
            )}
            value={formatDateOf(invite.expiresAt, 'short')}
          />
          <ListRow
            icon={Ticket}
            title={t('invite.uses')}
            value={t('invite.once')}
          />
        </ListGroup>
        <Typography variant="caption" color="textSecondary" align="center">
          {t('invite.assurance')}
        </Typography>
      </Column>
      {children}
    </ModalSheet>
  );
}
