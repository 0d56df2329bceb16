import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { FlashList } from '@shopify/flash-list';
import type { ApprovedPeriod } from '../../../domain/schemas/organisation';
import { PillButton } from '../../components/buttons/PillButton';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Column } from '../../components/layout/Stack';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBottomInset } from '../../components/layout/use-bottom-inset';
import { Divider } from '../../components/lists/Divider';
import { ListRow } from '../../components/lists/ListRow';
import { Typography } from '../../components/text/Typography';
import { useFormatters } from '../../hooks/use-formatters';
import { usePeriodLog, type PeriodLogEntry } from '../../hooks/use-period-log';
import { SPACING } from '../../themes/tokens';
import { ApprovePeriodCard } from './ApprovePeriodCard';
import { ReopenPeriodSheet } from './ReopenPeriodSheet';

export function PayPeriodsScreen(): JSX.Element {
  const { t } = useTranslation('review');
  const paddingBottom = useBottomInset();
  const query = usePeriodLog();
  const [periodToReopen, setPeriodToReopen] = useState<ApprovedPeriod | null>(
    null,
  );

  return (
    <Screen>
      <StackHeader title={t('periods.title')} />
      <FlashList
        data={query.currentData}
        keyExtractor={entry => entry.event.id}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <PeriodLogItem entry={item} onReopen={setPeriodToReopen} />
        )}
        ListHeaderComponent={
          <Column gap="xl">
            <ApprovePeriodCard />
            <Section title={t('periods.log')}>
              <QueryState query={query}>
                {entries =>
                  entries.length === 0 && (
                    <Typography color="textSecondary">
                      {t('periods.empty')}
                    </Typography>
                  )
                }
              </QueryState>
            </Section>
          </Column>
        }
      />
      {periodToReopen && (
        <ReopenPeriodSheet
          period={periodToReopen}
          onClose={() => setPeriodToReopen(null)}
        />
      )}
    </Screen>
  );
}

interface PeriodLogItemProps {
  entry: PeriodLogEntry;
  onReopen: (period: ApprovedPeriod) => void;
}

function PeriodLogItem({
  entry: { event, description, lockedPeriod },
  onReopen,
}: PeriodLogItemProps): JSX.Element {
  const { t } = useTranslation('review');
  const { formatDateRange } = useFormatters();
  return (
    <ListRow
      icon={event.type === 'approved' ? Lock : LockOpen}
      title={formatDateRange(event)}
      subtitle={
        event.reason ? `${description}\n“${event.reason}”` : description
      }
      trailing={
        lockedPeriod && (
          <PillButton
            isCompact
            variant="secondary"
            label={t('periods.reopen')}
            onPress={() => onReopen(lockedPeriod)}
          />
        )
      }
    />
  );
}
