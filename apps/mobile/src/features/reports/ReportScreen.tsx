import { subMonths } from 'date-fns';
import { useMemo, useRef, type ComponentRef, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { View } from 'react-native';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useFormatters } from '../../formatting/useFormatters';
import { useNow } from '../../formatting/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../storage/useDatabaseQuery';
import { useRecords } from '../../storage/useRecords';
import { OfflineBanner } from '../sync/OfflineBanner';
import { NoUnitsState } from '../units/NoUnitsState';
import { buildReport } from './buildReport';
import { createDateRange, getPresetRange } from './dateRanges';
import { describeReport } from './describeReport';
import { REPORT_ENTITIES, loadReportRecords } from './loadReportRecords';
import { ReportFilters, WHOLE_FARM, type ReportFilterValues } from './ReportFilters';
import { ReportView } from './ReportView';
import { ShareReportButton } from './ShareReportButton';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { farmId } = route.params;
  const now = useNow();
  const formatters = useFormatters();
  const captureRef = useRef<ComponentRef<typeof View>>(null);
  const { control } = useForm<ReportFilterValues>({
    defaultValues: {
      unitId: route.params.unitId ?? WHOLE_FARM,
      period: 'last30Days',
      customFrom: subMonths(now, 1),
      customTo: now,
    },
  });
  const [unitId, period, customFrom, customTo] = useWatch({
    control,
    name: ['unitId', 'period', 'customFrom', 'customTo'],
  });

  const { data: farmUnits = [] } = useRecords('unit', { farmId });
  const seasonUnit = farmUnits.find((unit) => unitId === WHOLE_FARM || unit.id === unitId);
  const range =
    period === 'custom'
      ? createDateRange(customFrom, customTo)
      : getPresetRange(period, now, seasonUnit?.lat ?? 0);
  const reportQuery = useDatabaseQuery({
    queryKey: ['report', farmId, unitId, range],
    topics: REPORT_ENTITIES,
    readData: async (database) => {
      const scope = { farmId, unitId: unitId === WHOLE_FARM ? undefined : unitId };
      const records = await loadReportRecords(database, scope, range);
      return records && buildReport(records, range);
    },
    keepsPreviousData: true,
  });
  const report = reportQuery.data;
  const text = useMemo(() => report && describeReport(report, formatters), [report, formatters]);

  if (!report || !text) {
    return (
      <Screen title="Report">
        <QueryFallback query={reportQuery} subject="farm" />
      </Screen>
    );
  }
  if (report.units.length === 0) {
    return (
      <Screen title="Report">
        <NoUnitsState farmId={farmId} reason="Reports start once the farm has a unit." />
      </Screen>
    );
  }
  return (
    <Screen title="Report" footer={<ShareReportButton report={report} text={text} captureRef={captureRef} />}>
      <ScrollContent>
        <OfflineBanner />
        <ReportFilters control={control} units={farmUnits} now={now} />
        <ReportView report={report} text={text} captureRef={captureRef} />
      </ScrollContent>
    </Screen>
  );
}
