import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ELEVATION, SIZE } from '../../constants/metrics';
import { Notice } from '../common/Notice';
import { MapHint } from './MapHint';

/** Offline it has no Retry button, because reconnection retries. */
export function MapFailureNotice({ isOnline, onRetry }) {
  const { t } = useTranslation('map');
  if (!isOnline) {
    return <MapHint icon="image-off-outline" message={t('status.failedOffline')} />;
  }
  return (
    <Notice
      message={t('status.failed')}
      action={{ label: t('status.retry'), onPress: onRetry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', maxWidth: SIZE.maxSheetWidth, ...ELEVATION.floating },
});
