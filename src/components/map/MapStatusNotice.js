import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ELEVATION, SIZE } from '../../constants/metrics';
import { Notice } from '../common/Notice';
import { MapHint } from './MapHint';

export function MapStatusNotice({ status, isOnline, onRetry }) {
  const { t } = useTranslation('map');
  if (status === 'failed') {
    return (
      <Notice
        icon={isOnline ? undefined : 'cloud-off-outline'}
        message={t(isOnline ? 'status.failed' : 'status.failedOffline')}
        action={{ label: t('status.retry'), onPress: onRetry }}
        style={styles.banner}
      />
    );
  }
  return isOnline ? null : <MapHint icon="image-off-outline" message={t('status.offline')} />;
}

const styles = StyleSheet.create({
  banner: { width: '100%', maxWidth: SIZE.maxSheetWidth, ...ELEVATION.floating },
});
