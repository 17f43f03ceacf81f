import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Chip } from '../../../components/common/Chip';
import { comparisonToggled, selectReportOptions } from '../slice/reportSlice';

export function CompareChip() {
  const { t } = useTranslation('reports');
  const dispatch = useDispatch();
  const { isCompared } = useSelector(selectReportOptions);
  return (
    <Chip
      isRaised
      role="checkbox"
      icon={isCompared ? 'check' : 'compare-horizontal'}
      label={t('compare.label')}
      accessibilityHint={t('compare.hint')}
      isSelected={isCompared}
      onPress={() => dispatch(comparisonToggled())}
    />
  );
}
