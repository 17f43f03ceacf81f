import { useEffect, useEffectEvent, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getZoneDraft } from '../../../services/database/zoneDraftRepository';
import { useZones } from '../../zones/hooks/useZones';
import { ZoneEditor } from '../components/ZoneEditor';
import { createShape } from '../shapeEdits';
import { editorOpened } from '../slice/boundaryEditorSlice';
import { selectEditorId } from '../slice/selectors';

/** Loads the zones and any draft into the editor. The draft of a zone that has since been deleted becomes a new zone. */
export function ZoneEditorScreen({ navigation, route }) {
  const { zoneId = null, camera } = route.params ?? {};
  const { t } = useTranslation('zoneEditor');
  const dispatch = useDispatch();
  const editorId = useId();
  const isOpen = useSelector(selectEditorId) === editorId;
  const zonesQuery = useZones();
  // The editor writes the draft, so it reads it only once.
  const draftQuery = useDatabaseQuery({
    queryKey: ['zoneDraft', editorId],
    tables: [],
    queryFn: (database) => getZoneDraft(database, zoneId),
  });

  const { data: zones } = zonesQuery;
  const { data: draft } = draftQuery;
  const storedZone = zones?.find((zone) => zone.id === zoneId);
  const isLoaded = zones !== undefined && draft !== undefined;

  const openEditor = useEffectEvent(() => {
    dispatch(editorOpened({ editorId, shape: draft?.shape ?? createShape(storedZone) }));
  });
  useEffect(() => {
    if (isLoaded) {
      openEditor();
    }
  }, [isLoaded]);

  if (!isLoaded || !isOpen) {
    return (
      <Page title={t(zoneId ? 'editTitle' : 'newTitle')} onClose={navigation.goBack}>
        <QueryFallback queries={[zonesQuery, draftQuery]} />
      </Page>
    );
  }
  return <ZoneEditor zoneId={zoneId} storedZone={storedZone} zones={zones} draft={draft} camera={camera} />;
}
