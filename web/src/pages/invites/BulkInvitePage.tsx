import {
  Badge,
  Button,
  Fieldset,
  FileButton,
  Group,
  Stack,
  Textarea,
  Title,
} from '@mantine/core';
import { CircleAlert, FileUp, ListChecks } from 'lucide-react';
import { useMemo, useRef, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits';
import type { Team } from '../../../../domain/schemas/organisation';
import type { User } from '../../../../domain/schemas/user';
import { combineQueries } from '../../../../src/hooks/combine-queries';
import { useToast, useToastAction } from '../../../../src/hooks/use-toast';
import {
  useGetMembersQuery,
  useGetTeamsQuery,
} from '../../../../src/redux/endpoints/people-endpoints';
import { PATHS } from '../../app/paths';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';
import { TeamSelect } from '../../components/forms/TeamSelect';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { BackLink } from '../../components/layout/BackLink';
import { Page } from '../../components/layout/Page';
import { checkInviteList } from '../../invite-list/check-invite-list';
import { readInviteList } from '../../invite-list/read-invite-list';
import { InvitePreviewTable, type PreviewRow } from './InvitePreviewTable';
import { isSent, useBulkSending } from './use-bulk-sending';

function ListInput({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}): JSX.Element {
  const { t } = useTranslation('bulkInvite');
  const { showToast } = useToast();
  const resetFileInput = useRef<() => void>(null);
  const loadFile = useToastAction(async (file: File) => {
    const fileText = await file.text();
    onChange(fileText);
    if (fileText.trim() === '') {
      showToast(t('listProblems.noRows'), 'warning');
    }
    // Choosing the same file again, after correcting it, must read it again.
    resetFileInput.current?.();
  });
  return (
    <>
      <Textarea
        label={t('list')}
        description={t('hint')}
        placeholder={t('example')}
        rows={12}
        wrap="off"
        spellCheck={false}
        value={text}
        onChange={event => onChange(event.currentTarget.value)}
      />
      <FileButton
        accept=".csv,.tsv,.txt"
        resetRef={resetFileInput}
        onChange={file => file && loadFile.run(file)}
      >
        {props => (
          <Button
            {...props}
            variant="default"
            leftSection={<FileUp size={16} />}
          >
            {t('chooseFile')}
          </Button>
        )}
      </FileButton>
    </>
  );
}

function Preview({
  rows,
  readyCount,
}: {
  rows: PreviewRow[];
  readyCount: number;
}): JSX.Element {
  const { t } = useTranslation('bulkInvite');
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={ListChecks}
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      />
    );
  }
  const sentCount = rows.filter(({ result }) => isSent(result)).length;
  const skippedCount = rows.length - readyCount - sentCount;
  return (
    <>
      <Group role="status" gap={6}>
        <Title order={2} size="h3" mr="auto">
          {t('preview')}
        </Title>
        {sentCount > 0 && <Badge>{t('sentCount', { count: sentCount })}</Badge>}
        {readyCount > 0 && (
          <Badge color="neutral">
            {t('readyCount', { count: readyCount })}
          </Badge>
        )}
        {skippedCount > 0 && (
          <Badge color="danger">
            {t('skippedCount', { count: skippedCount })}
          </Badge>
        )}
      </Group>
      <InvitePreviewTable rows={rows} />
    </>
  );
}

function BulkInviteEditor({
  teams,
  members,
}: {
  teams: Team[];
  members: User[];
}): JSX.Element {
  const { t } = useTranslation(['bulkInvite', 'people']);
  const [text, setText] = useState('');
  const [defaultTeamId, setDefaultTeamId] = useState<string | null>(null);
  const { resultsByEmail, isSending, send } = useBulkSending();
  const list = useMemo(() => readInviteList(text), [text]);
  const checkedRows = useMemo(
    () =>
      'entries' in list ? checkInviteList(list.entries, teams, members) : [],
    [list, teams, members],
  );

  const rows = checkedRows.map(row => {
    const result =
      row.problem === null ? resultsByEmail.get(row.email) : undefined;
    const teamId = isSent(result)
      ? result.invite.teamId
      : (row.team?.id ?? defaultTeamId);
    return {
      ...row,
      team: teams.find(({ id }) => id === teamId) ?? null,
      result,
    };
  });
  const recipients = rows
    .filter(({ problem, result }) => problem === null && result === undefined)
    .map(({ email, team }) => ({ email, teamId: team?.id ?? null }));
  const isFinished =
    recipients.length === 0 && rows.some(({ result }) => isSent(result));

  return (
    <Group flex={1} align="stretch" gap="xl" wrap="nowrap">
      <Stack w="34%" miw={270} maw={440}>
        <Fieldset variant="unstyled" disabled={isSending}>
          <Stack>
            <ListInput text={text} onChange={setText} />
            <TeamSelect
              label={t('defaultTeam')}
              nullLabel={t('people:groups.noTeam')}
              value={defaultTeamId}
              onChange={setDefaultTeamId}
            />
          </Stack>
        </Fieldset>
        <Button
          size="md"
          disabled={recipients.length === 0}
          loading={isSending}
          onClick={() => send(recipients)}
        >
          {t('send', { count: recipients.length })}
        </Button>
      </Stack>
      <Stack flex={1} miw={0} gap="xs">
        {'problem' in list ? (
          <Notice tone="danger" icon={CircleAlert}>
            {t(`listProblems.${list.problem}`, {
              limit: LIMITS.invitesPerDay,
            })}
          </Notice>
        ) : (
          <Preview rows={rows} readyCount={recipients.length} />
        )}
      </Stack>
      <UnsavedChangesGuard isDirty={text.trim() !== '' && !isFinished} />
    </Group>
  );
}

export function BulkInvitePage(): JSX.Element {
  const { t } = useTranslation(['bulkInvite', 'people']);
  const query = combineQueries({
    teams: useGetTeamsQuery(),
    members: useGetMembersQuery(),
  });
  return (
    <Page
      title={t('title')}
      description={`${t('people:invite.subtitle', { days: LIMITS.inviteValidityDays })} ${t('people:invite.assurance')}`}
      leading={<BackLink path={PATHS.invites} />}
    >
      <QueryState query={query}>
        {data => <BulkInviteEditor {...data} />}
      </QueryState>
    </Page>
  );
}
