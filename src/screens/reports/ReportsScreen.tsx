import { FlashList } from '@shopify/flash-list';
import Share from 'lucide-react-native/icons/share';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { RangeChips } from '../../components/calendars/RangeChips';
import { QueryState } from '../../components/feedback/QueryState';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/layout/Stack';
import { TitleHeader } from '../../components/layout/TitleHeader';
import { SPACING } from '../../themes/tokens';
import { PayrollLinks } from './PayrollLinks';
import { ReportOverview } from './ReportOverview';
import { ReportRowItem } from './ReportRowItem';
import { ReportScopeField } from './ReportScopeField';
import { ReportTypeTabs } from './ReportTypeTabs';
import { useReport } from './use-report';

const SKELETON_HEIGHTS = [200, 44, 44, 44];

export function ReportsScreen(): JSX.Element {
  const { t } = useTranslation('reports');
  const { request, query, updateRequest, csvExport } = useReport();
  const report = query.currentData;
  const rows: readonly object[] = report?.rows ?? [];

  return (
    <Screen>
      <TitleHeader
        title={t('title')}
        action={
          <PillButton
            isCompact
            icon={Share}
            label={t('export')}
            isDisabled={rows.length === 0}
            isLoading={csvExport.isPending}
            onPress={csvExport.run}
          />
        }
      />
      <FlashList
        data={rows}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ index }) =>
          report ? <ReportRowItem report={report} index={index} /> : null
        }
        ListHeaderComponent={
          <Column gap="sm">
            <PayrollLinks />
            <ReportTypeTabs
              value={request.type}
              onChange={type => updateRequest({ type })}
            />
            <RangeChips value={request} onChange={updateRequest} />
            <ReportScopeField scope={request} onChange={updateRequest} />
            <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
              {data => <ReportOverview report={data} />}
            </QueryState>
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
