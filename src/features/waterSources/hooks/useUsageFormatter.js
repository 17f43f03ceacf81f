import { M3_PER_MEGALITER } from '../../../domain/reports/totals';
import { useFormatters } from '../../../hooks/useFormatters';

/**
 * Returns a function that formats the result of calculateUsage as unsigned numbers of ML: `{ used, allocation, volume }`,
 * where `volume` is the remainder or the excess. All three have 1 decimal, or 3 when one of them is under 1 ML.
 */
export function useUsageFormatter() {
  const { formatNumber } = useFormatters();
  return function formatUsage({ usedM3, allocationM3, remainingM3 }) {
    const volumesMl = [usedM3, allocationM3, remainingM3].map((volumeM3) => Math.abs(volumeM3) / M3_PER_MEGALITER);
    const decimals = volumesMl.some((volumeMl) => volumeMl > 0 && volumeMl < 1) ? 3 : 1;
    const [used, allocation, volume] = volumesMl.map((volumeMl) => formatNumber(volumeMl, decimals));
    return { used, allocation, volume };
  };
}
