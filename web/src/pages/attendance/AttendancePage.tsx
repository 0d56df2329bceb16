import { Group, Text } from '@mantine/core';
import { useId, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { dateSchema, idSchema } from '../../../../domain/schemas/primitives';
import { matchesSearch } from '../../../../domain/text-search';
import {
  getMonthRange,
  type DateRange,
} from '../../../../domain/time/calendar-date';
import { useToday } from '../../../../src/hooks/use-now';
import { DayDrawer } from '../../components/attendance/DayDrawer';
import {
  DayStatusSymbol,
  FlagSymbol,
} from '../../components/attendance/DayStatus';
import { MonthTotals } from '../../components/attendance/MonthTotals';
import { NoWorkDays } from '../../components/attendance/NoWorkDays';
import { MonthStepper } from '../../components/dates/MonthStepper';
import { NoMatches } from '../../components/feedback/EmptyState';
import { QueryState } from '../../components/feedback/QueryState';
import { SearchInput } from '../../components/forms/SearchInput';
import { TeamSelect } from '../../components/forms/TeamSelect';
import { Page } from '../../components/layout/Page';
import { searchFilterSchema, useUrlFilters } from '../../hooks/use-url-filters';
import { AttendanceGrid } from './AttendanceGrid';
import { useTeamMonth, type MemberMonth } from './use-team-month';

const SKELETON_HEIGHTS = [72, 48, 48, 48, 48, 48];

const filtersSchema = searchFilterSchema.extend({
  month: dateSchema.nullable().catch(null),
  team: idSchema.nullable().catch(null),
});

/** As in reports, a team has the days on which a person belonged to it. */
function filterRows(
  rows: readonly MemberMonth[],
  { team, search }: z.output<typeof filtersSchema>,
): MemberMonth[] {
  return rows
    .filter(({ member }) => matchesSearch(member.name, search))
    .map(row =>
      team === null
        ? row
        : { ...row, days: row.days.filter(day => day.teamId === team) },
    )
    .filter(({ days }) => days.length > 0);
}

export function AttendancePage(): JSX.Element {
  const { t } = useTranslation([
    'attendance',
    'liveMap',
    'reports',
    'webPayroll',
  ]);
  const today = useToday();
  const [filters, updateFilters] = useUrlFilters(filtersSchema);
  const month = getMonthRange(filters.month ?? today);
  const query = useTeamMonth(month);

  return (
    <Page
      title={t('title')}
      description={t('webPayroll:attendance.description')}
    >
      <Group justify="space-between" gap="xs">
        <MonthStepper
          month={month}
          onChange={startDate => updateFilters({ month: startDate })}
        />
        <Group gap="xs">
          <SearchInput w={220} label={t('liveMap:search')} />
          <TeamSelect
            w={180}
            aria-label={t('reports:column.team')}
            nullLabel={t('liveMap:allTeams')}
            value={filters.team}
            onChange={team => updateFilters({ team })}
          />
        </Group>
      </Group>
      <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {allRows => {
          const rows = filterRows(allRows, filters);
          if (rows.length > 0) {
            return <TeamMonth month={month} rows={rows} />;
          }
          return allRows.every(({ days }) => days.length === 0) ? (
            <NoWorkDays />
          ) : (
            <NoMatches
              onClear={() => updateFilters({ search: '', team: null })}
            />
          );
        }}
      </QueryState>
      <DayDrawer />
    </Page>
  );
}

function TeamMonth({
  month,
  rows,
}: {
  month: DateRange;
  rows: readonly MemberMonth[];
}): JSX.Element {
  const { t } = useTranslation(['attendance', 'reports', 'webPayroll']);
  const hintId = useId();
  return (
    <>
      <MonthTotals days={rows.flatMap(row => row.days)} />
      <Group gap={6} c="dimmed" fz="xs" mb={-12} px={4}>
        <Text size="xs" mr="md">
          {t('reports:scope.peopleCount', { count: rows.length })}
        </Text>
        <DayStatusSymbol status="inProgress" />
        <Text size="xs" mr="md">
          {t('status.inProgress')}
        </Text>
        <FlagSymbol size={12} />
        {t('flagged')}
        <Text id={hintId} size="xs" ml="auto">
          {t('webPayroll:attendance.keyboardHint')}
        </Text>
      </Group>
      <AttendanceGrid month={month} rows={rows} hintId={hintId} />
    </>
  );
}
