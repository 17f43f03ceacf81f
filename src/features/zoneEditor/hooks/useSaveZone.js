import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../../hooks/useDatabase';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSingleSave } from '../../../hooks/useSingleSave';
import { useToast } from '../../../hooks/useToast';
import { isConflictError } from '../../../services/database/ConflictError';
import { deleteZoneDraft } from '../../../services/database/zoneDraftRepository';
import { hasZoneEvents, replaceZone, saveZone } from '../../../services/database/zoneRepository';

/**
 * `saveRecord` saves a zone record, deletes the draft of `zoneId`, and then calls `onSaved(zone)`.
 * When the area of a `storedZone` with events changes, it first asks what the change means.
 */
export function useSaveZone({ zoneId, storedZone, onSaved }) {
  const { t } = useTranslation('zoneEditor');
  const database = useDatabase();
  const { chooseOption, showMessage } = useDialog();
  const { formatArea } = useFormatters();
  const { showSuccess } = useToast();

  const { save, isSaving } = useSingleSave(
    async (transaction, { record, changeKind }) => {
      await deleteZoneDraft(transaction, zoneId);
      return changeKind === 'replacement' ? replaceZone(transaction, record) : saveZone(transaction, record);
    },
    {
      isExpectedError: isConflictError,
      onError(error, { record }) {
        if (isConflictError(error)) {
          showMessage({ title: t('notSaved'), message: t(`errors.${error.code}`, { name: record.name }) });
        }
      },
      onSuccess(zone) {
        const messageKey = zone.status === 'archived' ? 'savedArchived' : 'saved';
        showSuccess(t(messageKey, { name: zone.name, area: formatArea(zone.areaHa) }));
        onSaved(zone);
      },
    },
  );

  async function chooseChangeKind(record) {
    if (!storedZone || storedZone.areaHa === record.areaHa || !(await hasZoneEvents(database, storedZone.id))) {
      return 'correction';
    }
    const areas = { oldArea: formatArea(storedZone.areaHa), newArea: formatArea(record.areaHa) };
    const createOption = (value, icon) => ({
      value,
      icon,
      label: t(`areaChange.${value}.label`),
      description: t(`areaChange.${value}.description`, areas),
    });
    return chooseOption({
      title: t('areaChange.title'),
      message: t('areaChange.message', areas),
      options: [createOption('correction', 'pencil-outline'), createOption('replacement', 'swap-horizontal')],
    });
  }

  async function saveRecord(record) {
    const changeKind = await chooseChangeKind(record);
    if (changeKind) {
      save({ record, changeKind });
    }
  }

  return { saveRecord, isSaving };
}
