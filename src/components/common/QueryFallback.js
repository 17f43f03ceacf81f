import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

/** Stands in for content whose `queries` have no data yet: a spinner, or an error with a retry button. */
export function QueryFallback({ queries }) {
  const { t } = useTranslation();
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length === 0) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
      action={{ label: t('actions.retry'), onPress: () => failedQueries.forEach((query) => query.refetch()) }}
    />
  );
}
