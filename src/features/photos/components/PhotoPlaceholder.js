import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../../components/common/LoadingState';
import { Notice } from '../../../components/common/Notice';

/** Stands in for a photo whose `query` of usePhotoUri has no data yet. */
export function PhotoPlaceholder({ query }) {
  const { t } = useTranslation('photos');
  if (!query.failureReason) {
    return <LoadingState />;
  }
  return query.failureReason.status === 404 ? (
    <Notice tone="water" icon="cloud-clock-outline" message={t('notReceived')} />
  ) : (
    <Notice icon="cloud-off-outline" message={t('needsConnection')} />
  );
}
