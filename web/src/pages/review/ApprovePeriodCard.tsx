import { Button, Group, Stack, Title } from '@mantine/core';
import { Flag, Lock } from 'lucide-react';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchParams, Link } from 'react-router';
import { hasApprovedDate } from '../../../../domain/attendance/approved-periods';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import {
  FINISHED_PRESETS,
  usePeriodApproval,
} from '../../../../src/hooks/use-period-actions';
import { useProfile } from '../../../../src/hooks/use-profile';
import { PATHS } from '../../app/paths';
import { RangeMenu } from '../../components/dates/RangeMenu';
import { useUrlRange } from '../../components/dates/use-url-range';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Notice } from '../../components/feedback/Notice';

export function ApprovePeriodCard(): JSX.Element {
  const { t } = useTranslation(['review', 'webRecords']);
  const { formatDateRange } = useFormatters();
  const [range, setRange] = useUrlRange('lastWeek');
  const { openItemCount, approvePeriod } = usePeriodApproval(range);
  const isLocked = hasApprovedDate(useProfile().organisation, range);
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
            {t('webRecords:approvals.viewTimesheet')}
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
      {isLocked && (
        <Notice icon={Lock}>{t('webRecords:approvals.alreadyApproved')}</Notice>
      )}
      {openItemCount > 0 && (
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
              {t('webRecords:approvals.openReview')}
            </Button>
          }
        >
          {t('periods.openItems', { count: openItemCount })}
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
