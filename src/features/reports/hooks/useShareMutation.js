import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { buildFileName } from '../../../domain/fileNames';
import { getRangeDates } from '../../../domain/reports/ranges';
import { useAdapters } from '../../../hooks/useAdapters';
import { useFarm } from '../../../hooks/useFarm';
import { useToast } from '../../../hooks/useToast';
import { reportError } from '../../../services/crashReporting/reportError';

/**
 * Returns a mutation that opens the share sheet with the result of `buildExport(input)`: `{ nameParts, range }` and
 * either `csv` text or the `html` of a PDF. The file's name holds the farm, `nameParts` and the dates of `range`.
 */
export function useShareMutation(buildExport) {
  const { t } = useTranslation();
  const { crashReporter, sharing } = useAdapters();
  const { showError } = useToast();
  const farm = useFarm();

  return useMutation({
    async mutationFn(input) {
      const { nameParts, range, csv, html } = await buildExport(input);
      const fileName = buildFileName(
        [farm.name, ...nameParts, ...getRangeDates(range, farm.timeZone)],
        html ? 'pdf' : 'csv',
      );
      await (html
        ? sharing.sharePdf({ fileName, html })
        : sharing.shareTextFile({ fileName, mimeType: 'text/csv', text: csv }));
    },
    onError(error) {
      reportError(crashReporter, error, 'reportExport');
      showError(t('shareFailed'));
    },
  });
}
