import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { useRecordingContext } from '../hooks/useRecordingContext';

function getTargetKind({ eventId, runId }) {
  if (eventId) {
    return 'event';
  }
  return runId ? 'run' : 'zone';
}

/** Renders the component `Form` once the records that the route's `params` name have been read. */
export function RecordingLoader({ Form, title, params }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { context, isTargetMissing, queries } = useRecordingContext(params);

  if (context) {
    return <Form title={title} context={context} />;
  }
  return (
    <Page background="card" title={title} onClose={navigation.goBack}>
      {isTargetMissing ? (
        <EmptyState
          icon="information-outline"
          tone="water"
          title={t(`missing.${getTargetKind(params)}`)}
          action={{ label: t('actions.back'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryFallback queries={queries} />
      )}
    </Page>
  );
}
