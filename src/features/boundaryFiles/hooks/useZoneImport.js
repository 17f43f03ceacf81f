import { useTranslation } from 'react-i18next';
import { useSingleSave } from '../../../hooks/useSingleSave';
import { useToast } from '../../../hooks/useToast';
import { isConflictError } from '../../../services/database/ConflictError';
import { saveImportRows } from '../saveImportRows';

/** `importRows({ rows, onProgress }, { onSuccess })` saves every row as a zone, or none. */
export function useZoneImport() {
  const { t } = useTranslation('boundaryFiles');
  const { showSuccess, showError } = useToast();
  const { save: importRows, isSaving } = useSingleSave(saveImportRows, {
    gcTime: 0,
    isExpectedError: isConflictError,
    onSuccess: (_, { rows }) => showSuccess(t('imported', { count: rows.length })),
    onError: (error) => isConflictError(error) && showError(t('nameConflict')),
  });
  return { importRows, isSaving };
}
