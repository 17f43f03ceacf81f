import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../../components/common/EmptyState';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { filtersCleared, selectReportOptions } from '../slice/reportSlice';

/** Stands in for the table and chart while `query` loads, after it fails, or when its report has no rows. */
export function ReportPlaceholder({ query }) {
  const { t } = useTranslation('reports');
  const dispatch = useDispatch();
  const { filters } = useSelector(selectReportOptions);
  if (!query.data) {
    return <QueryFallback queries={[query]} />;
  }
  const isFiltered = Object.values(filters).some((values) => values.length > 0);
  return (
    <EmptyState
      icon="chart-bar"
      title={t('empty.title')}
      message={t(isFiltered ? 'empty.filteredMessage' : 'empty.message')}
      action={isFiltered && { label: t('empty.clearFilters'), onPress: () => dispatch(filtersCleared()) }}
    />
  );
}
