import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { getPresetRange } from '../../../domain/reports/range-presets';
import { isDateInRange } from '../../../domain/time/calendar-date';
import { PillButton } from '../../components/buttons/PillButton';
import { RangeChips } from '../../components/calendars/RangeChips';
import { Card } from '../../components/cards/Card';
import { Notice } from '../../components/feedback/Notice';
import { useToast } from '../../hooks/use-toast';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { TextBlock } from '../../components/text/TextBlock';
import { Row } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import { useReviewItems } from '../../hooks/use-review-items';
import { useApprovePeriodMutation } from '../../redux/endpoints/attendance-endpoints';

const FINISHED_PRESETS = ['lastWeek', 'lastMonth'] as const;

export function ApprovePeriodCard(): JSX.Element {
  const { t } = useTranslation('review');
  const { formatDateRange } = useFormatters();
  const { showToast } = useToast();
  const today = useToday();
  const [approvePeriod] = useApprovePeriodMutation();
  const [range, setRange] = useState(getPresetRange('lastWeek', today));
  const [isConfirming, setIsConfirming] = useState(false);
  const { currentData: reviewItems = [] } = useReviewItems();
  const openItems = reviewItems.filter(item => isDateInRange(item.date, range));

  return (
    <Card>
      <Row>
        <TextBlock
          variant="title"
          title={formatDateRange(range)}
          subtitle={t('periods.intro')}
        />
      </Row>
      <RangeChips
        value={range}
        presets={FINISHED_PRESETS}
        onChange={setRange}
      />
      {openItems.length > 0 && (
        <Notice
          icon={Flag}
          tone="warning"
          message={t('periods.openItems', { count: openItems.length })}
        />
      )}
      <PillButton
        icon={Lock}
        label={t('periods.approveThis')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={Lock}
        title={t('periods.confirmTitle', { range: formatDateRange(range) })}
        message={t('periods.confirmMessage')}
        confirmLabel={t('periods.confirm')}
        onConfirm={async () => {
          await approvePeriod(range).unwrap();
          showToast(t('periods.approvedToast'));
        }}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
