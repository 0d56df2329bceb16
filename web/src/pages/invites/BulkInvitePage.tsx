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
  const { t } = useTranslation('web');
  const { showToast } = useToast();
  const resetFileInput = useRef<() => void>(null);
  const loadFile = useToastAction(async (file: File) => {
    const fileText = await file.text();
    onChange(fileText);
    if (fileText.trim() === '') {
      showToast(t('bulkInvite.listProblems.noRows'), 'warning');
    }
    // Choosing the same file again, after correcting it, must read it again.
    resetFileInput.current?.();
  });
  return (
    <>
      <Textarea
        label={t('bulkInvite.list')}
        description={t('bulkInvite.hint')}
        placeholder={t('bulkInvite.example')}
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
            {t('bulkInvite.chooseFile')}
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
  const { t } = useTranslation('web');
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={ListChecks}
        title={t('bulkInvite.emptyTitle')}
        message={t('bulkInvite.emptyMessage')}
      />
    );
  }
  const sentCount = rows.filter(({ result }) => isSent(result)).length;
  const skippedCount = rows.length - readyCount - sentCount;
  return (
    <>
      <Group role="status" gap={6}>
        <Title order={2} size="h3" mr="auto">
          {t('bulkInvite.preview')}
        </Title>
        {sentCount > 0 && (
          <Badge>{t('bulkInvite.sentCount', { count: sentCount })}</Badge>
        )}
        {readyCount > 0 && (
          <Badge color="neutral">
            {t('bulkInvite.readyCount', { count: readyCount })}
          </Badge>
        )}
        {skippedCount > 0 && (
          <Badge color="danger">
            {t('bulkInvite.skippedCount', { count: skippedCount })}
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
  const { t } = useTranslation(['web', 'people']);
  const [text, setText] = useState('');
  const [defaultTeamId, setDefaultTeamId] = useState<string | null>(null);
  const { resultsByEmail, isSending, send } = useBulkSending();
  const list = useMemo(() => readInviteList(text), [text]);
  const checkedRows = useMemo(
    () =>
      'entries' in list ? checkInviteList(list.entries, teams, members) : [],
    [list, teams, members],
  );

  const defaultTeam = teams.find(({ id }) => id === defaultTeamId) ?? null;
  const rows = checkedRows.map(row => ({
    ...row,
    team: row.team ?? defaultTeam,
    result: row.problem === null ? resultsByEmail.get(row.email) : undefined,
  }));
  const recipients = rows
    .filter(({ problem, result }) => problem === null && result === undefined)
    .map(({ email, team }) => ({ email, teamId: team?.id ?? null }));

  return (
    <Group flex={1} align="stretch" gap="xl" wrap="nowrap">
      <Stack w="34%" miw={270} maw={440}>
        <Fieldset variant="unstyled" disabled={isSending}>
          <Stack>
            <ListInput text={text} onChange={setText} />
            <TeamSelect
              label={t('bulkInvite.defaultTeam')}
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
          {t('bulkInvite.send', { count: recipients.length })}
        </Button>
      </Stack>
      <Stack flex={1} miw={0} gap="xs">
        {'problem' in list ? (
          <Notice tone="danger" icon={CircleAlert}>
            {t(`bulkInvite.listProblems.${list.problem}`, {
              limit: LIMITS.invitesPerDay,
            })}
          </Notice>
        ) : (
          <Preview rows={rows} readyCount={recipients.length} />
        )}
      </Stack>
      <UnsavedChangesGuard isDirty={recipients.length > 0} />
    </Group>
  );
}

export function BulkInvitePage(): JSX.Element {
  const { t } = useTranslation(['web', 'people']);
  const query = combineQueries({
    teams: useGetTeamsQuery(),
    members: useGetMembersQuery(),
  });
  return (
    <Page
      title={t('bulkInvite.title')}
      description={`${t('people:invite.subtitle', { days: LIMITS.inviteValidityDays })} ${t('people:invite.assurance')}`}
      leading={<BackLink path={PATHS.invites} />}
    >
      <QueryState query={query}>
        {data => <BulkInviteEditor {...data} />}
      </QueryState>
    </Page>
  );
}
