import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { usePendingPhotoCount } from '../hooks/usePhotoStatus';

export function PendingPhotosNotice() {
  const { t } = useTranslation('photos');
  const count = usePendingPhotoCount();
  return count > 0 && <Notice icon="image-outline" message={t('pendingCount', { count })} />;
}
