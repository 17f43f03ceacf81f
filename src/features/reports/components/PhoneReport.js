import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { ChipRow } from '../../../components/common/Chip';
import { SPACE } from '../../../constants/metrics';
import { useDialog } from '../../../hooks/useDialog';
import { useLayout } from '../../../hooks/useLayout';
import { ChartCard } from './ChartCard';
import { CompareChip } from './CompareChip';
import { FigureCardList } from './FigureCardList';
import { GroupingChips } from './GroupingChips';
import { ReportFilters } from './ReportFilters';
import { ReportPlaceholder } from './ReportPlaceholder';
import { ReportSummary } from './ReportSummary';

function SortButton({ table, sort, onSort }) {
  const { t } = useTranslation('reports');
  const { chooseOption } = useDialog();
  const columns = [{ id: 'name', heading: table.nameHeading }, ...table.columns];
  const { heading } = columns.find(({ id }) => id === sort.column) ?? columns[0];

  async function chooseColumn() {
    const options = columns.map(({ id, heading: label }) => ({
      value: id,
      label,
      description: id === sort.column ? t('sort.reverse') : undefined,
    }));
    const column = await chooseOption({ title: t('sort.title'), options });
    if (column) {
      onSort(column);
    }
  }

  return (
    <ActionButton
      variant="link"
      icon={sort.isDescending ? 'arrow-down' : 'arrow-up'}
      label={t('sort.by', { heading })}
      aria-label={t(sort.isDescending ? 'sort.descending' : 'sort.ascending', { heading })}
      onPress={chooseColumn}
    />
  );
}

export function PhoneReport({ query, report, table, onPressRow, ...sortProps }) {
  const { width, insets } = useLayout();
  return (
    <FigureCardList table={table} onPressRow={onPressRow}>
      <ReportFilters />
      <ReportSummary report={report} />
      {report ? (
        <>
          <GroupingChips />
          <ChartCard report={report} width={width - insets.left - insets.right - 2 * SPACE.lg} plotHeight={150} />
          <ChipRow style={styles.tableControls}>
            <CompareChip />
            <SortButton table={table} {...sortProps} />
          </ChipRow>
        </>
      ) : (
        <ReportPlaceholder query={query} />
      )}
    </FigureCardList>
  );
}

const styles = StyleSheet.create({
  tableControls: { justifyContent: 'space-between', marginBottom: SPACE.xs },
});
