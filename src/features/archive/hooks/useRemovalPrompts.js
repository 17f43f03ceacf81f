import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../../hooks/useDatabase';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDialog } from '../../../hooks/useDialog';
import { useToast } from '../../../hooks/useToast';
import {
  archiveRecord,
  deleteUnusedRecord,
  hasActiveRun,
  hasEvents,
} from '../../../services/database/archivableRecords';
import { isConflictError } from '../../../services/database/ConflictError';
import { NAMESPACES_BY_TABLE } from '../namespaces';

// By the key of the prompt's strings.
const REMOVALS = {
  delete: { write: deleteUnusedRecord, successKey: 'archive.deleted', isDestructive: true },
  archive: { write: archiveRecord, successKey: 'archive.archived' },
  archiveInstead: { write: archiveRecord, successKey: 'archive.archived' },
};

/** Returns `promptDelete(record)` and `promptArchive(record)` for a zone or a pump. `onRemoved` follows either write. */
export function useRemovalPrompts(table, { onRemoved } = {}) {
  const { t } = useTranslation(NAMESPACES_BY_TABLE[table]);
  const database = useDatabase();
  const { confirmAction, showMessage } = useDialog();
  const { showSuccess } = useToast();

  const { mutate } = useDatabaseMutation((transaction, { write, record }) => write(transaction, table, record.id), {
    isExpectedError: isConflictError,
    // A pull can bring an event or a run while the confirmation is open.
    onError: (error, { record }) => isConflictError(error) && promptDelete(record),
    onSuccess(_, { successKey, record }) {
      showSuccess(t(successKey, { name: record.name }));
      onRemoved?.();
    },
  });

  async function promptRemoval(promptKey, record) {
    const { name } = record;
    if (await hasActiveRun(database, table, record.id)) {
      await showMessage({ title: t('archive.running.title', { name }), message: t('archive.running.message') });
      return;
    }
    const removal = REMOVALS[promptKey];
    const isConfirmed = await confirmAction({
      title: t(`archive.${promptKey}.title`, { name }),
      message: t(`archive.${promptKey}.message`),
      confirmLabel: t(`archive.${promptKey}.confirm`),
      isDestructive: removal.isDestructive,
    });
    if (isConfirmed) {
      mutate({ ...removal, record });
    }
  }

  async function promptDelete(record) {
    await promptRemoval((await hasEvents(database, table, record.id)) ? 'archiveInstead' : 'delete', record);
  }

  return { promptDelete, promptArchive: (record) => promptRemoval('archive', record) };
}
