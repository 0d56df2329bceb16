import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { getPresetRange } from '../../../domain/reports/range-presets';
import { PillButton } from '../../components/buttons/PillButton';
import { RangeChips } from '../../components/calendars/RangeChips';
import { Card } from '../../components/cards/Card';
import { Notice } from '../../components/feedback/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { TextBlock } from '../../components/text/TextBlock';
import { Row } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import { useToday } from '../../hooks/use-now';
import {
  FINISHED_PRESETS,
  usePeriodApproval,
} from '../../hooks/use-period-actions';

export function ApprovePeriodCard(): JSX.Element {
  const { t } = useTranslation('review');
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const [range, setRange] = useState(getPresetRange('lastWeek', today));
  const [isConfirming, setIsConfirming] = useState(false);
  const { isLocked, reviewWarning, approvePeriod } = usePeriodApproval(range);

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
      {isLocked && (
        <Notice icon={Lock} message={t('periods.alreadyApproved')} />
      )}
      {reviewWarning !== null && (
        <Notice icon={Flag} tone="warning" message={reviewWarning} />
      )}
      <PillButton
        icon={Lock}
        label={t('periods.approveThis')}
        isDisabled={isLocked}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={Lock}
        title={t('periods.confirmTitle', { range: formatDateRange(range) })}
        message={t('periods.confirmMessage')}
        confirmLabel={t('periods.confirm')}
        onConfirm={approvePeriod}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
