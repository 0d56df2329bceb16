import { Button, Group, UnstyledButton } from '@mantine/core';
import { SearchX, UserPlus } from 'lucide-react';
import { useMemo, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { filterLivePeople } from '../../../../domain/live/live-filter';
import { LIVE_STATES } from '../../../../domain/live/live-person';
import { idSchema } from '../../../../domain/schemas/primitives';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { useLivePeople } from '../../../../src/hooks/use-live-people';
import { useNow } from '../../../../src/hooks/use-now';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { SearchInput } from '../../components/forms/SearchInput';
import { TeamSelect } from '../../components/forms/TeamSelect';
import { MapPage, PageHeader } from '../../components/layout/Page';
import { VirtualList } from '../../components/layout/VirtualList';
import { searchFilterSchema, useUrlFilters } from '../../hooks/use-url-filters';
import { NewInviteDialog } from '../invites/NewInviteDialog';
import { LiveMap } from './LiveMap';
import { PersonSummary } from './PersonSummary';
import { StateChips } from './StateChips';

const filterSchema = searchFilterSchema.extend({
  state: z.enum(LIVE_STATES).nullable().catch(null),
  team: idSchema.nullable().catch(null),
  person: idSchema.nullable().catch(null),
});

const ROW_HEIGHT = 64;

function NoPeople({ onInvite }: { onInvite: () => void }): JSX.Element {
  const { t } = useTranslation('liveMap');
  return (
    <EmptyState
      icon={UserPlus}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <Button onClick={onInvite}>{t('empty.action')}</Button>
    </EmptyState>
  );
}

export function LiveMapPage(): JSX.Element {
  const { t } = useTranslation(['liveMap', 'people']);
  const { formatDateOf } = useFormatters();
  const [isInviting, setIsInviting] = useState(false);
  const now = useNow();
  const query = useLivePeople(now);
  const [
    { state, team, search, person: selectedId },
    updateFilters,
    clearFilters,
  ] = useUrlFilters(filterSchema);
  const { people, counts } = useMemo(
    () =>
      filterLivePeople(query.currentData ?? [], {
        state,
        teamId: team,
        searchText: search,
      }),
    [query.currentData, state, team, search],
  );
  const selectPerson = (person: string | null) => updateFilters({ person });

  const results =
    people.length === 0 ? (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
      >
        <Button variant="default" onClick={clearFilters}>
          {t('noMatches.action')}
        </Button>
      </EmptyState>
    ) : (
      <VirtualList
        label={t('people:title')}
        rows={people}
        rowHeight={ROW_HEIGHT}
        getRowKey={({ user }) => user.id}
        renderRow={person => (
          <UnstyledButton
            aria-pressed={person.user.id === selectedId}
            onClick={() => selectPerson(person.user.id)}
          >
            <PersonSummary person={person} now={now} />
          </UnstyledButton>
        )}
      />
    );
  const list = (
    <>
      <Group gap="xs" wrap="nowrap">
        <SearchInput flex={1} label={t('search')} />
        <TeamSelect
          w={128}
          comboboxProps={{ width: 240, position: 'bottom-end' }}
          aria-label={t('people:team.label')}
          nullLabel={t('allTeams')}
          value={team}
          onChange={teamId => updateFilters({ team: teamId })}
        />
      </Group>
      <StateChips
        counts={counts}
        value={state}
        onChange={next => updateFilters({ state: next })}
      />
      {results}
    </>
  );

  return (
    <MapPage
      panel={
        <>
          <PageHeader
            title={t('mapLabel')}
            description={formatDateOf(now, 'long')}
          />
          <QueryState query={query}>
            {everyone =>
              everyone.length === 0 ? (
                <NoPeople onInvite={() => setIsInviting(true)} />
              ) : (
                list
              )
            }
          </QueryState>
          {isInviting && (
            <NewInviteDialog onClose={() => setIsInviting(false)} />
          )}
        </>
      }
    >
      {query.currentData && (
        <LiveMap
          people={people}
          now={now}
          filterKey={[state, team, search].join()}
          selectedId={selectedId}
          onSelect={selectPerson}
        />
      )}
    </MapPage>
  );
}
