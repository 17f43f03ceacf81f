import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../../hooks/useDatabase';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDialog } from '../../../hooks/useDialog';
import { useToast } from '../../../hooks/useToast';
import { isConflictError } from '../../../services/database/ConflictError';
import { deleteWaterSource, hasWaterSourceEvents } from '../../../services/database/waterSourceRepository';

/** Returns a function that deletes a water source after a confirmation, or says why it cannot. */
export function useWaterSourceDeletion(onDeleted) {
  const { t } = useTranslation('waterSources');
  const database = useDatabase();
  const { confirmAction, showMessage } = useDialog();
  const { showSuccess } = useToast();

  const explainRefusal = ({ name }) =>
    showMessage({ title: t('delete.blockedTitle', { name }), message: t('delete.blockedMessage') });

  const deletion = useDatabaseMutation((transaction, { id }) => deleteWaterSource(transaction, id), {
    isExpectedError: isConflictError,
    onError: (error, waterSource) => isConflictError(error) && explainRefusal(waterSource),
    onSuccess(_, { name }) {
      showSuccess(t('delete.deleted', { name }));
      onDeleted();
    },
  });

  return async function confirmDeletion(waterSource) {
    if (await hasWaterSourceEvents(database, waterSource.id)) {
      await explainRefusal(waterSource);
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('delete.title', { name: waterSource.name }),
      message: t('delete.message'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(waterSource);
    }
  };
}
