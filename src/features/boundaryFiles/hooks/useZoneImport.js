import { useTranslation } from 'react-i18next';
import { buildZoneFromRow } from '../../../domain/boundaryFiles/importRows';
import { mapWithProgress } from '../../../domain/boundaryFiles/mapWithProgress';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useToast } from '../../../hooks/useToast';
import { isConflictError } from '../../../services/database/ConflictError';
import { saveZone } from '../../../services/database/zoneRepository';

/** `importRows({ rows, onProgress }, { onSuccess })` saves every row as a zone, or none. */
export function useZoneImport() {
  const { t } = useTranslation('boundaryFiles');
  const { showSuccess, showError } = useToast();

  const mutation = useDatabaseMutation(
    (transaction, { rows, onProgress }) =>
      mapWithProgress(rows, (row) => saveZone(transaction, buildZoneFromRow(row)), onProgress),
    {
      gcTime: 0,
      isExpectedError: isConflictError,
      onSuccess: (zones) => showSuccess(t('imported', { count: zones.length })),
      onError: (error) => isConflictError(error) && showError(t('nameConflict')),
    },
  );
  return { importRows: mutation.mutate, isSaving: mutation.isPending || mutation.isSuccess };
}
