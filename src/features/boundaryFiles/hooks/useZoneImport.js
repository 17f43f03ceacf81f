import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useToast } from '../../../hooks/useToast';
import { isConflictError } from '../../../services/database/ConflictError';
import { saveImportRows } from '../saveImportRows';

/** `importRows({ rows, onProgress }, { onSuccess })` saves every row as a zone, or none. */
export function useZoneImport() {
  const { t } = useTranslation('boundaryFiles');
  const { showSuccess, showError } = useToast();
  // A second tap can arrive before the render that removes the button.
  const hasStarted = useRef(false);

  const mutation = useDatabaseMutation(saveImportRows, {
    gcTime: 0,
    isExpectedError: isConflictError,
    onSuccess: (_, { rows }) => showSuccess(t('imported', { count: rows.length })),
    onError(error) {
      hasStarted.current = false;
      if (isConflictError(error)) {
        showError(t('nameConflict'));
      }
    },
  });

  function importRows(input, options) {
    if (!hasStarted.current) {
      hasStarted.current = true;
      mutation.mutate(input, options);
    }
  }

  return { importRows, isSaving: mutation.isPending || mutation.isSuccess };
}
