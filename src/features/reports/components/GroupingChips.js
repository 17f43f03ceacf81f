import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ChoiceChips } from '../../../components/common/ChoiceChips';
import { SPACE } from '../../../constants/metrics';
import { GROUPINGS } from '../../../domain/reports/report';
import { useLayout } from '../../../hooks/useLayout';
import { groupingSelected, selectReportOptions } from '../slice/reportSlice';

export function GroupingChips() {
  const { t } = useTranslation('reports');
  const { isTablet } = useLayout();
  const dispatch = useDispatch();
  const { groupBy } = useSelector(selectReportOptions);
  return (
    <ChoiceChips
      label={t('groupBy')}
      values={GROUPINGS}
      selectedValue={groupBy}
      getLabel={(grouping) => t(`groupings.${grouping}`)}
      onSelect={(grouping) => dispatch(groupingSelected(grouping))}
      isRaised={!isTablet}
      chipStyle={!isTablet && styles.phoneChip}
    />
  );
}

const styles = StyleSheet.create({
  phoneChip: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});
