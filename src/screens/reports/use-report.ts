import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { CallableRequest } from '../../../domain/api/requests';
import { getPresetRange } from '../../../domain/reports/range-presets';
import { useToastAction } from '../../hooks/use-toast';
import { useToday } from '../../hooks/use-now';
import { useRuntime } from '../../hooks/use-runtime';
import {
  useBuildReportQuery,
  useExportReportMutation,
} from '../../redux/endpoints/report-endpoints';

type ReportRequest = CallableRequest<'buildReport'>;

export function useReport() {
  const { fileSharer } = useRuntime().device;
  const today = useToday();
  const [request, setRequest] = useState<ReportRequest>({
    type: 'distance',
    ...getPresetRange('thisWeek', today),
    teamId: null,
    userId: null,
  });
  const query = useBuildReportQuery(request);
  const [exportReport] = useExportReportMutation();

  // A day may have been corrected on another screen. A request in flight is not repeated.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return {
    request,
    query,
    updateRequest: (change: Partial<ReportRequest>) =>
      setRequest({ ...request, ...change }),
    csvExport: useToastAction(async () =>
      fileSharer.shareFiles([await exportReport(request).unwrap()]),
    ),
  };
}
