import { Button, Divider, Group, Stack, Title } from '@mantine/core';
import { Flag, Lock } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchParams, Link } from 'react-router';
import type { DateRange } from '../../../../domain/time/calendar-date';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import {
  FINISHED_PRESETS,
  usePeriodApproval,
} from '../../../../src/hooks/use-period-actions';
import { useProfile } from '../../../../src/hooks/use-profile';
import { useBuildReportQuery } from '../../../../src/redux/endpoints/report-endpoints';
import { PATHS } from '../../app/paths';
import { TimesheetTotals } from '../../components/attendance/TimesheetTotals';
import { RangeMenu } from '../../components/dates/RangeMenu';
import { useUrlRange } from '../../components/dates/use-url-range';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Notice } from '../../components/feedback/Notice';
import { QueryState } from '../../components/feedback/QueryState';

const SKELETON_HEIGHTS = [64];

export function ApprovePeriodCard(): JSX.Element {
  const { t } = useTranslation(['review', 'webPayroll']);
  const { formatDateRange } = useFormatters();
  const [range, setRange] = useUrlRange('lastWeek');
  const { isLocked, reviewWarning, approvePeriod } = usePeriodApproval(range);
  const { approvedPeriods } = useProfile().organisation;
  const [isConfirming, setIsConfirming] = useState(false);
  const timesheetQuery = createSearchParams({
    type: 'timesheet',
    from: range.startDate,
    to: range.endDate,
  });

  return (
    <Stack p="lg" bdrs="lg" bg="var(--color-surface)">
      <Group justify="space-between">
        <Title order={2}>{formatDateRange(range)}</Title>
        <Group gap="xs">
          <RangeMenu
            value={range}
            presets={FINISHED_PRESETS}
            onChange={setRange}
          />
          <Button
            component={Link}
            to={{ pathname: PATHS.reports, search: timesheetQuery.toString() }}
            variant="default"
          >
            {t('webPayroll:approvals.viewTimesheet')}
          </Button>
          <Button
            leftSection={<Lock size={16} />}
            disabled={isLocked}
            onClick={() => setIsConfirming(true)}
          >
            {t('periods.approveThis')}
          </Button>
        </Group>
      </Group>
      <Divider />
      {/* Another admin’s reopening counts late uploads, so the key reads the totals again. */}
      <PeriodTotals
        key={approvedPeriods.map(({ id }) => id).join()}
        range={range}
      />
      {isLocked && <Notice icon={Lock}>{t('periods.alreadyApproved')}</Notice>}
      {reviewWarning !== null && (
        <Notice
          icon={Flag}
          tone="warning"
          action={
            <Button
              component={Link}
              to={PATHS.review}
              variant="default"
              size="xs"
            >
              {t('webPayroll:approvals.openReview')}
            </Button>
          }
        >
          {reviewWarning}
        </Notice>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('periods.confirmTitle', { range: formatDateRange(range) })}
          message={t('periods.confirmMessage')}
          actionLabel={t('periods.confirm')}
          onConfirm={approvePeriod}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Stack>
  );
}

/** What an approval of `range` locks. */
function PeriodTotals({ range }: { range: DateRange }): JSX.Element {
  const { t } = useTranslation('attendance');
  const query = useBuildReportQuery(
    { type: 'timesheet', ...range, teamId: null, userId: null },
    { refetchOnMountOrArgChange: true },
  );
  return (
    <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {report =>
        report.type === 'timesheet' && (
          <TimesheetTotals label={t('worked')} report={report} />
        )
      }
    </QueryState>
  );
}
