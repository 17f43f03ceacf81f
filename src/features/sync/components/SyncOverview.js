import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { Notice } from '../../../components/common/Notice';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { formatTimeSpan } from '../formatTimeSpan';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { CardHeader } from './CardHeader';

function getObstacle({ isExpired, isOnline, failureKind }) {
  if (isExpired) {
    return 'expired';
  }
  return isOnline ? failureKind : 'offline';
}

export function SyncOverview({ status }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const summary = useSyncSummary(status);
  const obstacle = getObstacle(status);
  const { isExpired, isSyncing, isClockWrong, clockOffsetMs, syncNow } = status;

  return (
    <Surface style={styles.card}>
      <CardHeader {...summary} />
      {obstacle && <Notice message={t(`obstacles.${obstacle}`)} />}
      {isClockWrong && (
        <Notice
          icon="clock-alert-outline"
          message={t(clockOffsetMs > 0 ? 'clock.ahead' : 'clock.behind', { span: formatTimeSpan(clockOffsetMs, t) })}
        />
      )}
      {isExpired ? (
        <ActionButton label={t('signInAgain')} onPress={() => navigation.navigate('Reauthenticate')} />
      ) : (
        <ActionButton label={t('syncNow')} icon="sync" isBusy={isSyncing} onPress={syncNow} />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
});
