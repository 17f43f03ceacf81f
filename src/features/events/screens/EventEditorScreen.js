import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/common/Page';
import { EventForm } from '../components/EventForm';
import { RecordingLoader } from '../components/RecordingLoader';
import { ZoneChoice } from '../components/ZoneChoice';

function getTitleKey({ eventId, runId }) {
  if (eventId) {
    return 'editor.editTitle';
  }
  return runId ? 'editor.stopTitle' : 'editor.newTitle';
}

/** Records an event for `zoneId` (like its last one with `isRepeat`), edits `eventId`, or stops `runId`. */
export function EventEditorScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('events');
  const title = t(getTitleKey(params));
  const targetId = params.eventId ?? params.runId ?? params.zoneId;

  if (!targetId) {
    return (
      <Page background="card" title={title} onClose={navigation.goBack}>
        <ZoneChoice onChoose={(zoneId) => navigation.setParams({ zoneId })} />
      </Page>
    );
  }
  return <RecordingLoader key={targetId} Form={EventForm} title={title} params={params} />;
}
