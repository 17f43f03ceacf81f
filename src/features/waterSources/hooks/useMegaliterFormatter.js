import { M3_PER_MEGALITER } from '../../../domain/reports/totals';
import { useFormatters } from '../../../hooks/useFormatters';

/** Returns a function that formats the magnitude of a volume as a number of ML: to 1 decimal, or to 3 below 10 ML. */
export function useMegaliterFormatter() {
  const { formatNumber } = useFormatters();
  return function formatMegaliters(volumeM3) {
    const volumeMl = Math.abs(volumeM3) / M3_PER_MEGALITER;
    return formatNumber(volumeMl, volumeMl < 10 ? 3 : 1);
  };
}
