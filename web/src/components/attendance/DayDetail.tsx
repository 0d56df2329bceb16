import {
  Button,
  Divider,
  Group,
  SimpleGrid,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import { CalendarOff, Lock, Pencil, Route } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { DailyAttendance } from '../../../../domain/attendance/daily-attendance';
import type { User } from '../../../../domain/schemas/user';
import { useAttendanceText } from '../../../../src/hooks/use-attendance-text';
import { useDayDetail } from '../../../../src/hooks/use-day-detail';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { getDayStatus } from '../../../../src/themes/day-status';
import { getEmployeePath } from '../../app/paths';
import { EmptyState } from '../feedback/EmptyState';
import { Notice } from '../feedback/Notice';
import { QueryState } from '../feedback/QueryState';
import { CorrectionCard } from './CorrectionCard';
import { DayFlags } from './DayFlags';
import { DayStatusBadge } from './DayStatus';
import { EditDayDialog } from './EditDayDialog';
import { Figure } from './Figure';
import { AcceptDayButton } from './ReviewButtons';

const SKELETON_HEIGHTS = [200, 36];

interface DayProps {
  day: DailyAttendance;
}

/** One day's figures, flags and corrections, and what an admin can do about them. */
export function DayDetail({
  member,
  date,
}: {
  member: User;
  date: string;
}): JSX.Element {
  const { t } = useTranslation('attendance');
  return (
    <QueryState
      query={useDayDetail(member, date)}
      skeletonHeights={SKELETON_HEIGHTS}
    >
      {({ day, corrections }) =>
        day === undefined ? (
          <EmptyState
            icon={CalendarOff}
            tone="neutral"
            title={t('day.restDay')}
            message={t('day.restDayMessage')}
          />
        ) : (
          <Stack key={date}>
            <DayFigures day={day} />
            <DayActions day={day} />
            {day.flags.length > 0 && <FlagSection day={day} />}
            {corrections.length > 0 && (
              <Stack gap="xs" mt="xs">
                <Title order={3}>{t('day.changes')}</Title>
                {corrections.map(correction => (
                  <CorrectionCard key={correction.id} correction={correction} />
                ))}
              </Stack>
            )}
          </Stack>
        )
      }
    </QueryState>
  );
}

function DayFigures({ day }: DayProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useFormatters();
  const { listFigures, describeSource } = useAttendanceText();

  return (
    <Stack gap="sm" p="md" bdrs="lg" bg="var(--color-surface)">
      <Group justify="space-between" align="start" gap="xs">
        <Figure
          size="large"
          label={t('worked')}
          value={formatDuration(day.workedMs)}
        />
        <DayStatusBadge status={getDayStatus(day)} />
      </Group>
      <Divider />
      <SimpleGrid cols={3} spacing="xs">
        {listFigures(day).map(({ label, value, measuredText }) => (
          <Figure key={label} label={label} value={value} note={measuredText} />
        ))}
      </SimpleGrid>
      <Text size="xs" c="dimmed">
        {describeSource(day)}
      </Text>
    </Stack>
  );
}

function DayActions({ day }: DayProps): JSX.Element {
  const { t } = useTranslation('attendance');
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Group gap="xs">
        <Button
          component={Link}
          to={getEmployeePath(day.userId, 'route', { date: day.date })}
          variant="default"
          flex="1 0 auto"
          leftSection={<Route size={16} />}
        >
          {t('day.viewRoute')}
        </Button>
        {!day.isApproved && (
          <Button
            variant="default"
            flex="1 0 auto"
            leftSection={<Pencil size={16} />}
            onClick={() => setIsEditing(true)}
          >
            {t('day.edit')}
          </Button>
        )}
      </Group>
      {day.isApproved && <Notice icon={Lock}>{t('day.locked')}</Notice>}
      {isEditing && (
        <EditDayDialog day={day} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function FlagSection({ day }: DayProps): JSX.Element {
  const { t } = useTranslation('attendance');
  return (
    <Stack gap="xs" mt="xs">
      <Title order={3}>
        {t(day.needsReview ? 'flags.title' : 'flags.reviewedTitle')}
      </Title>
      <DayFlags flags={day.flags} isReviewed={!day.needsReview} />
      {day.needsReview && (
        <AcceptDayButton userId={day.userId} date={day.date} />
      )}
    </Stack>
  );
}
