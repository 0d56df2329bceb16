import { Badge, Text } from '@mantine/core';
import { Check } from 'lucide-react';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { isErrorReason, type Failure } from '../../../../domain/errors';
import { formatInviteCode } from '../../../../domain/schemas/invite';
import type { Tone } from '../../../../src/themes/tokens';
import { DataTable, type Column } from '../../components/table/DataTable';
import type {
  InviteRow,
  RowProblem,
} from '../../invite-list/check-invite-list';
import { isSent, type SendResult } from './use-bulk-sending';

export interface PreviewRow extends InviteRow {
  result: SendResult | undefined;
}

function StatusText({ tone, text }: { tone: Tone; text: string }): JSX.Element {
  return (
    <Text fz={13} lh={1.25} c={tone} lineClamp={3} title={text} textWrap="wrap">
      {text}
    </Text>
  );
}

function ProblemText({
  problem,
}: {
  problem: RowProblem | Failure;
}): JSX.Element {
  const { t } = useTranslation(['bulkInvite', 'errors']);
  const { reason } = problem;
  return (
    <StatusText
      tone="danger"
      text={
        isErrorReason(reason)
          ? t(`errors:${reason}`)
          : t(`rowProblems.${reason}`, {
              detail: 'detail' in problem ? problem.detail : '',
            })
      }
    />
  );
}

function RowStatus({
  row: { problem, result },
}: {
  row: PreviewRow;
}): JSX.Element {
  const { t } = useTranslation(['bulkInvite', 'people']);
  if (isSent(result)) {
    return result.isMailSent ? (
      <Badge leftSection={<Check size={13} />}>{t('people:invite.sent')}</Badge>
    ) : (
      <StatusText
        tone="warning"
        text={t('mailFailed', {
          code: formatInviteCode(result.invite.code),
        })}
      />
    );
  }
  const failure = problem ?? result;
  return failure ? (
    <ProblemText problem={failure} />
  ) : (
    <Badge color="neutral">{t('ready')}</Badge>
  );
}

export function InvitePreviewTable({
  rows,
}: {
  rows: PreviewRow[];
}): JSX.Element {
  const { t } = useTranslation(['bulkInvite', 'people', 'web']);
  const columns: Column<PreviewRow>[] = [
    {
      key: 'line',
      header: t('web:columns.line'),
      width: 72,
      getSortValue: ({ index }) => index,
      render: row => <Text c="dimmed">{row.lineNumber}</Text>,
    },
    {
      key: 'email',
      header: t('people:invite.email'),
      getSortValue: ({ email }) => email,
      render: ({ email, team, problem }) => (
        <>
          <Text fw={500} truncate title={email}>
            {email}
          </Text>
          {problem === null && (
            <Text size="xs" c="dimmed" truncate>
              {team?.name ?? t('people:groups.noTeam')}
            </Text>
          )}
        </>
      ),
    },
    {
      key: 'status',
      header: t('web:columns.status'),
      width: '42%',
      getSortValue: ({ problem }) => (problem === null ? 1 : 0),
      render: row => <RowStatus row={row} />,
    },
  ];
  return (
    <DataTable
      label={t('preview')}
      columns={columns}
      rows={rows}
      getRowKey={({ index }) => String(index)}
      defaultSort="status"
    />
  );
}
