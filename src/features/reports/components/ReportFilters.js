import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ChipRow } from '../../../components/common/Chip';
import { FilterChip } from '../../../components/common/FilterChip';
import { SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { useFilterOptions } from '../hooks/useFilterOptions';
import { filtersChanged, rangeSelected, selectReportOptions } from '../slice/reportSlice';
import { CompareChip } from './CompareChip';
import { RangeChip } from './RangeChip';

export function ReportFilters() {
  const { t } = useTranslation('reports');
  const { isTablet } = useLayout();
  const dispatch = useDispatch();
  const { rangeSelection, filters } = useSelector(selectReportOptions);
  const filterOptions = useFilterOptions();

  const rangeChip = (
    <RangeChip selection={rangeSelection} onChange={(selection) => dispatch(rangeSelected(selection))} />
  );
  const filterChips = Object.entries(filterOptions).map(([name, options]) => (
    <FilterChip
      key={name}
      title={t(`filters.${name}.title`)}
      allLabel={t(`filters.${name}.all`)}
      options={options}
      values={filters[name]}
      onChange={(values) => dispatch(filtersChanged({ [name]: values }))}
    />
  ));

  if (isTablet) {
    return (
      <ChipRow style={styles.tabletRow}>
        {rangeChip}
        {filterChips}
        <CompareChip />
      </ChipRow>
    );
  }
  return (
    <View>
      {rangeChip}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.scrollerContent}
      >
        {filterChips}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tabletRow: { flex: 1 },
  scroller: { marginHorizontal: -SPACE.lg, marginBottom: -SPACE.sm },
  scrollerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
