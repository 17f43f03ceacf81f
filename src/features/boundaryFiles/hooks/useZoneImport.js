import { useTranslation } from 'react-i18next';
import { buildZoneFromRow } from '../../../domain/boundaryFiles/importRows';
import { mapWithProgress } from '../../../domain/boundaryFiles/mapWithProgress';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useToast } from '../../../hooks/useToast';
import { isConflictError } from '../../../services/database/ConflictError';
import { saveZone } from '../../../services/database/zoneRepository';
import { useProgress } from './useProgress';

/** `importRows(rows, { onSuccess })` saves every row as a zone, or none. */
export function useZoneImport() {
  const { t } = useTranslation('boundaryFiles');
  const { showSuccess, showError } = useToast();
  const { progressFraction, startProgress, reportProgress } = useProgress();

  const mutation = useDatabaseMutation(
    (transaction, rows) => mapWithProgress(rows, (row) => saveZone(transaction, buildZoneFromRow(row)), reportProgress),
    {
      gcTime: 0,
      isExpectedError: isConflictError,
      onMutate: startProgress,
      onSuccess: (zones) => showSuccess(t('imported', { count: zones.length })),
      onError: (error) => isConflictError(error) && showError(t('nameConflict')),
    },
  );
  return { importRows: mutation.mutate, isSaving: mutation.isPending || mutation.isSuccess, progressFraction };
}
