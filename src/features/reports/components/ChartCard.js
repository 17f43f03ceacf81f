import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { getAxisWidth, PairedBarChart } from '../../../components/charts/PairedBarChart';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { Surface } from '../../../components/common/Surface';
import { SIZE, SPACE } from '../../../constants/metrics';
import { listAxisTicks } from '../../../domain/reports/chartAxis';
import { listChartRows } from '../../../domain/reports/report';
import { useLayout } from '../../../hooks/useLayout';
import { useTextContext } from '../hooks/useTextContext';
import { getRowName } from '../tableText';

const MIN_NAME_SLOT_WIDTH = 54;
const MIN_SLOT_WIDTHS = { month: 28, season: 72 };

const listVolumes = ({ volumeM3, previous }) => (previous ? [volumeM3, previous.volumeM3] : [volumeM3]);

function getBarLabel(groupBy, row, context) {
  if (groupBy === 'month') {
    return context.formatters.formatMonth(row.period.start).replace(/\s\d\d(\d\d)$/, '\n’$1');
  }
  return getRowName(groupBy, row, context);
}

function PageButton({ isDisabled, ...buttonProps }) {
  return <IconButton variant={isDisabled ? 'plain' : 'water'} disabled={isDisabled} {...buttonProps} />;
}

/** The report's volumes as bars. Rows that do not fit `width` with readable labels go on further pages of one scale. */
export const ChartCard = memo(function ChartCard({ report, width, plotHeight }) {
  const context = useTextContext();
  const { t, formatters } = context;
  const { fontScale } = useLayout();
  const [selectedPage, setSelectedPage] = useState({ report, index: 0 });
  const pageIndex = selectedPage.report === report ? selectedPage.index : 0;

  const ticks = listAxisTicks(Math.max(...report.rows.flatMap(listVolumes)));
  const tickLabels = ticks.map((tick) => formatters.formatVolumeNumber(tick));
  const axis = { maxValue: ticks.at(-1), tickLabels, width: getAxisWidth(tickLabels, fontScale) };
  const chartWidth = width - 2 * SPACE.lg;
  const minSlotWidth = (MIN_SLOT_WIDTHS[report.groupBy] ?? MIN_NAME_SLOT_WIDTH) * fontScale;
  const maxSlotCount = Math.max(1, Math.floor((chartWidth - axis.width) / minSlotWidth));

  const { rows, isRanked } = listChartRows(report, maxSlotCount);
  const slotCount = Math.min(rows.length, maxSlotCount);
  const startIndex = Math.min(pageIndex * slotCount, rows.length - slotCount);
  const endIndex = startIndex + slotCount;
  const groups = rows
    .slice(startIndex, endIndex)
    .map((row) => ({ key: row.key, label: getBarLabel(report.groupBy, row, context), values: listVolumes(row) }));
  const isPaged = rows.length > slotCount;

  return (
    <Surface style={[styles.card, { width }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {t(`chart.titles.${report.groupBy}`)}
            <AppText variant="detail" color="textMuted">
              {' m³'}
            </AppText>
          </AppText>
          {isPaged && (
            <AppText variant="caption" color="textMuted">
              {t(isRanked ? 'chart.rankedPage' : 'chart.page', {
                first: startIndex + 1,
                last: endIndex,
                totalCount: rows.length,
              })}
            </AppText>
          )}
        </View>
        {isPaged && (
          <>
            <PageButton
              icon="chevron-left"
              label={t('chart.previousPage')}
              isDisabled={startIndex === 0}
              onPress={() => setSelectedPage({ report, index: pageIndex - 1 })}
            />
            <PageButton
              icon="chevron-right"
              label={t('chart.nextPage')}
              isDisabled={endIndex === rows.length}
              onPress={() => setSelectedPage({ report, index: pageIndex + 1 })}
            />
          </>
        )}
      </View>
      {report.comparisonRange && (
        <ChartLegend labels={[report.filters, report.comparisonRange].map(formatters.formatDateRange)} />
      )}
      <PairedBarChart groups={groups} slotCount={slotCount} axis={axis} width={chartWidth} height={plotHeight} />
    </Surface>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  header: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  titles: { flex: 1 },
});
