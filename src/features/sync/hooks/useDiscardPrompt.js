import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../../hooks/useDatabase';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDialog } from '../../../hooks/useDialog';
import { useToast } from '../../../hooks/useToast';
import { discardRecord, previewDiscard } from '../../../services/sync/discardRecord';

const DEPENDENT_TABLES = ['irrigationEvent', 'activeRun', 'zonePump'];

function describeRemoval(dependents, t) {
  const counts = DEPENDENT_TABLES.flatMap((table) => {
    const count = dependents.filter((dependent) => dependent.table === table).length;
    return count > 0 ? [t(`discardRecord.dependents.${table}`, { count })] : [];
  });
  return t(counts.length > 0 ? 'discardRecord.removeWithDependents' : 'discardRecord.remove', {
    counts: counts.join(', '),
  });
}

/** Returns a function that says what discarding a rejected record will do, and discards it once confirmed. */
export function useDiscardPrompt() {
  const { t } = useTranslation('sync');
  const database = useDatabase();
  const { confirmAction, showMessage } = useDialog();
  const { showSuccess } = useToast();
  const { mutate } = useDatabaseMutation((transaction, { table, id }) => discardRecord(transaction, table, id), {
    onSuccess: () => showSuccess(t('discardRecord.done')),
  });

  return async function promptDiscard(table, id) {
    const { hasServerVersion, dependents } = await previewDiscard(database, table, id);
    if (table === 'farm' && !hasServerVersion) {
      await showMessage({ title: t('discardRecord.farmTitle'), message: t('discardRecord.farmMessage') });
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('discardRecord.title'),
      message: hasServerVersion ? t('discardRecord.restore') : describeRemoval(dependents, t),
      confirmLabel: t('rejected.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate({ table, id });
    }
  };
}
