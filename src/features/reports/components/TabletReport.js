import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { estimateTableLayout } from '../tableLayout';
import { ChartCard } from './ChartCard';
import { FigureTable } from './FigureTable';
import { GroupingChips } from './GroupingChips';
import { ReportFilters } from './ReportFilters';
import { ReportPlaceholder } from './ReportPlaceholder';
import { ReportSummary } from './ReportSummary';
import { TabletPage, useTabletContentWidth } from './TabletPage';

const MIN_TWO_COLUMN_WIDTH = 1040;
const CHART_WIDTH_FRACTION = 0.36;

// The height of everything but the summary and the table's rows.
const FIXED_HEIGHTS = { twoColumns: 428, oneColumn: 776 };

function canFitBesideChart(table, contentWidth, fontScale) {
  const tableWidth = contentWidth * (1 - CHART_WIDTH_FRACTION) - SPACE.md - 2 * SPACE.lg;
  return (
    contentWidth >= MIN_TWO_COLUMN_WIDTH && estimateTableLayout(table, tableWidth, fontScale).minWidth <= tableWidth
  );
}

/** The table stands beside the chart, or above it where the two would not fit. */
export function TabletReport({ query, report, exportAction, ...tableProps }) {
  const { t } = useTranslation('reports');
  const contentWidth = useTabletContentWidth();
  const { fontScale } = useLayout();
  const [summaryHeight, setSummaryHeight] = useState(0);
  const { table } = tableProps;
  const hasTwoColumns = useMemo(
    () => Boolean(table) && canFitBesideChart(table, contentWidth, fontScale),
    [table, contentWidth, fontScale],
  );
  const chartWidth = hasTwoColumns ? Math.round(contentWidth * CHART_WIDTH_FRACTION) : contentWidth;
  const tableCardWidth = hasTwoColumns ? contentWidth - chartWidth - SPACE.md : contentWidth;
  const reservedHeight = summaryHeight + (hasTwoColumns ? FIXED_HEIGHTS.twoColumns : FIXED_HEIGHTS.oneColumn);

  return (
    <TabletPage filters={<ReportFilters />} exportAction={exportAction}>
      <ReportSummary report={report} onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)} />
      {report ? (
        <View style={[styles.cards, hasTwoColumns && styles.columns]}>
          <Surface style={[styles.tableCard, { width: tableCardWidth }]}>
            <View style={styles.tableHeader}>
              <GroupingChips />
              <AppText variant="detail" color="textMuted">
                {t(`rowCount.${report.groupBy}`, { count: report.rows.length })}
              </AppText>
            </View>
            <FigureTable width={tableCardWidth - 2 * SPACE.lg} reservedHeight={reservedHeight} {...tableProps} />
          </Surface>
          <ChartCard report={report} width={chartWidth} plotHeight={hasTwoColumns ? 272 : 180} />
        </View>
      ) : (
        <ReportPlaceholder query={query} />
      )}
    </TabletPage>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.md },
  columns: { flexDirection: 'row' },
  tableHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  tableCard: { paddingVertical: SPACE.md },
});
