import { useMutation } from '@tanstack/react-query';
import { BoundaryFileError } from '../../../domain/boundaryFiles/BoundaryFileError';
import { buildCandidates } from '../../../domain/boundaryFiles/candidates';
import { assertFileSize, parseBoundaryFile } from '../../../domain/boundaryFiles/parseBoundaryFile';
import { useAdapters } from '../../../hooks/useAdapters';
import { useDatabase } from '../../../hooks/useDatabase';
import { reportError } from '../../../services/crashReporting/reportError';
import { listZones } from '../../../services/database/zoneRepository';
import { useProgress } from './useProgress';

const UNEXPECTED_ERROR = { code: 'unreadable', params: {} };

/** Picks and reads a boundary file. `content` is `{ candidates, skippedParcels }`, and `error` is `{ code, params }`. */
export function useBoundaryFile() {
  const { crashReporter, documentPicker } = useAdapters();
  const database = useDatabase();
  const { progressFraction, startProgress, reportProgress } = useProgress();

  async function readFile({ fileName, size, readBytes }) {
    assertFileSize(size);
    await startProgress();
    const { parcels, skippedParcels } = await parseBoundaryFile(fileName, await readBytes(), {
      onProgress: (fraction) => reportProgress(fraction / 2),
    });
    const candidates = await buildCandidates(parcels, await listZones(database), {
      onProgress: (fraction) => reportProgress((1 + fraction) / 2),
    });
    return { candidates, skippedParcels };
  }

  function onError(error) {
    if (!(error instanceof BoundaryFileError)) {
      reportError(crashReporter, error, 'boundaryImport');
    }
  }

  const readMutation = useMutation({ mutationFn: readFile, onError, gcTime: 0 });
  const pickMutation = useMutation({
    mutationFn: () => documentPicker.pickFile(),
    onSuccess: (file) => file && readMutation.mutate(file),
    onError,
  });
  const error = pickMutation.error ?? readMutation.error;

  return {
    chooseFile: () => pickMutation.mutate(),
    fileName: readMutation.variables?.fileName,
    isReading: readMutation.isPending,
    progressFraction,
    content: readMutation.data,
    error: error && (error instanceof BoundaryFileError ? error : UNEXPECTED_ERROR),
  };
}
