import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { SPACE } from '../../../constants/metrics';
import { useEventActions } from '../../events/hooks/useEventActions';
import { PhotoPreview } from '../../photos/components/PhotoPreview';
import { EventCalculation } from './EventCalculation';
import { EventFields } from './EventFields';
import { EventHeader } from './EventHeader';
import { EventHistory } from './EventHistory';

const MIN_COLUMN_WIDTH = 340;

/** Everything about one event: in one column, or in two where they fit. */
export function EventDetail({ event, onDeleted }) {
  const { t } = useTranslation('log');
  const { deleteEvent } = useEventActions({ event });

  async function confirmDeletion() {
    if (await deleteEvent()) {
      onDeleted?.();
    }
  }

  return (
    <ScrollContent isFullWidth>
      <EventHeader event={event} />
      <View style={styles.columns}>
        <View style={styles.column}>
          <SectionHeading title={t('calculation.title')} />
          <EventCalculation event={event} />
          <SectionHeading title={t('detail.details')} style={styles.laterHeading} />
          <EventFields event={event} />
        </View>
        <View style={styles.column}>
          {event.photoId !== null && (
            <View style={styles.photo}>
              <SectionHeading title={t('photos:title')} />
              <PhotoPreview photoId={event.photoId} />
            </View>
          )}
          <SectionHeading title={t('history.title')} />
          <EventHistory event={event} />
          {!event.deleted && (
            <ActionButton
              variant="dangerLink"
              icon="trash-can-outline"
              label={t('events:deleteEvent.action')}
              onPress={confirmDeletion}
            />
          )}
        </View>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH, maxWidth: '100%', gap: SPACE.sm },
  laterHeading: { marginTop: SPACE.sm },
  photo: { gap: SPACE.sm, marginBottom: SPACE.sm },
});
