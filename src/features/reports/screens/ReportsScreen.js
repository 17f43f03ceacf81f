import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getRowFilters } from '../../../domain/reports/report';
import { useLayout } from '../../../hooks/useLayout';
import { ExportPage } from '../components/ExportPage';
import { ExportProgress } from '../components/ExportProgress';
import { PhoneReport } from '../components/PhoneReport';
import { TabletReport } from '../components/TabletReport';
import { useReport } from '../hooks/useReport';
import { useReportExport } from '../hooks/useReportExport';
import { useTextContext } from '../hooks/useTextContext';
import { selectReportOptions, sortColumnSelected } from '../slice/reportSlice';
import { formatReportTable } from '../tableText';

export function ReportsScreen({ navigation }) {
  const context = useTextContext();
  const { isTablet } = useLayout();
  const dispatch = useDispatch();
  const { sort } = useSelector(selectReportOptions);
  const { query, report, isUpdating } = useReport();
  const { chooseExport, isExporting, progressFraction } = useReportExport(report);
  const table = useMemo(() => report && formatReportTable(report, context), [report, context]);

  const openRowEvents = useCallback(
    (key) => {
      const filters = getRowFilters(
        report,
        report.rows.find((row) => row.key === key),
      );
      navigation.navigate('LogTab', { screen: 'Log', params: { filters } });
    },
    [navigation, report],
  );

  const exportAction = {
    icon: 'export-variant',
    label: context.t('export.action'),
    isDisabled: !report,
    isBusy: isExporting || (Boolean(report) && isUpdating),
    onPress: chooseExport,
  };
  const reportProps = {
    query,
    report,
    table,
    sort,
    onSort: (column) => dispatch(sortColumnSelected(column)),
    onPressRow: openRowEvents,
  };

  return (
    <ExportPage title={context.t('tabs.reports')} icon="chart-bar" exportAction={exportAction}>
      {isTablet ? <TabletReport exportAction={exportAction} {...reportProps} /> : <PhoneReport {...reportProps} />}
      {progressFraction !== null && <ExportProgress fraction={progressFraction} />}
    </ExportPage>
  );
}
