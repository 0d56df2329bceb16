import { Button, CopyButton, Group, Paper, Text } from '@mantine/core';
import { Check, Copy } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { getInviteStatus } from '../../../../domain/admin/invite-status';
import type { SentInvite } from '../../../../domain/api/responses';
import { formatInviteCode } from '../../../../domain/schemas/invite';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useInviteShareText } from '../../../../src/hooks/use-invite-actions';
import { useNow } from '../../../../src/hooks/use-now';
import { Dialog } from '../../components/dialogs/Dialog';
import { Notice } from '../../components/feedback/Notice';

export function InviteCodeDialog({
  invite,
  isMailSent,
  onClose,
}: SentInvite & { onClose: () => void }): JSX.Element {
  const { t } = useTranslation(['people', 'web', 'common']);
  const shareText = useInviteShareText(invite);
  const date = useFormatters().formatDateOf(invite.expiresAt, 'withYear');
  const status = getInviteStatus(invite, isMailSent, useNow());
  const code = formatInviteCode(invite.code);
  return (
    <Dialog
      title={t(`invite.${status}`)}
      message={t('invite.recipient', { email: invite.email })}
      onClose={onClose}
    >
      {!isMailSent && (
        <Notice tone="warning">{t('invite.mailFailedNotice')}</Notice>
      )}
      <Paper p="lg" ta="center" bg="var(--color-surface-raised)">
        <Text size="xs" c="dimmed">
          {t('invite.code')}
        </Text>
        <Text fz={32} fw={700} lts={4}>
          {code}
        </Text>
        <Text size="xs" c="dimmed">
          {t('invite.expiresOn', { date })}
        </Text>
      </Paper>
      <Text c="dimmed">{t('invite.assurance')}</Text>
      <Group justify="end" gap="xs">
        <CopyButton value={shareText}>
          {({ copied, copy }) => (
            <Button
              variant="default"
              leftSection={copied ? <Check size={16} /> : <Copy size={16} />}
              onClick={copy}
            >
              {t(copied ? 'invite.copied' : 'web:invites.copyMessage')}
            </Button>
          )}
        </CopyButton>
        <Button data-autofocus onClick={onClose}>
          {t('common:done')}
        </Button>
      </Group>
    </Dialog>
  );
}
