import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { IconTile } from '../../../components/common/IconTile';
import { Notice } from '../../../components/common/Notice';
import { Surface } from '../../../components/common/Surface';
import { ZoneThumbnail } from '../../../components/map/ZoneThumbnail';
import { SPACE } from '../../../constants/metrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { useZone } from '../../zones/hooks/useZones';
import { useEventRestore } from '../hooks/useEventRestore';
import { useEventSyncState } from '../hooks/useEventSyncState';

const MIN_TEXT_WIDTH = 120;

/** The event's zone and day, its state, and its main action: Edit, or Restore when it is deleted. */
export function EventHeader({ event }) {
  const { t } = useTranslation('log');
  const navigation = useNavigation();
  const { formatDay, formatDuration } = useFormatters();
  const { data: zone } = useZone(event.zoneId);
  const syncState = useEventSyncState(event.id);
  const restore = useEventRestore();

  return (
    <>
      <Surface style={styles.card}>
        {zone ? <ZoneThumbnail zone={zone} /> : <IconTile name="vector-polygon" />}
        <View style={styles.text}>
          <AppText role="heading" variant="bodyStrong">
            {event.zoneName ?? t('unknownName')}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {`${formatDay(event.start)} · ${formatDuration(event.durationH)}`}
          </AppText>
        </View>
        {!event.deleted && (
          <ActionButton
            variant="outline"
            label={t('actions.edit')}
            aria-label={t('detail.edit')}
            onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
            style={styles.editButton}
          />
        )}
      </Surface>
      {event.deleted && (
        <>
          <Notice tone="error" icon="trash-can-outline" message={t('detail.deleted')} />
          <ActionButton
            icon="restore"
            label={t('restore.event')}
            isBusy={restore.isPending}
            onPress={() => restore.mutate(event)}
          />
        </>
      )}
      {syncState === 'pending' && <Notice icon="cloud-upload-outline" message={t('detail.pending')} />}
      {syncState === 'rejected' && (
        <Notice
          tone="error"
          message={t('detail.rejected')}
          action={{ label: t('detail.seeReason'), onPress: () => navigation.navigate('SyncStatus') }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
  editButton: { marginLeft: 'auto' },
});
