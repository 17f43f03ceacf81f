import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { calculateUsage } from '../../../domain/reports/allocations';
import { usePumps } from '../../pumps/hooks/usePumps';
import { useUsageFormatter } from '../hooks/useUsageFormatter';
import { useSeasonUsage } from '../hooks/useWaterSources';

/**
 * Warns when the water source of `event`, which need not be saved yet, would be past 90% or 100% of its allocation for
 * the season in which the event starts. It reads `id`, `pumpId`, `waterSourceId`, `start` and `volumeM3`.
 */
export function AllocationWarning({ event }) {
  const { t } = useTranslation('waterSources');
  const formatUsage = useUsageFormatter();
  const { data: pumps } = usePumps();
  const { data: usages } = useSeasonUsage(event.start, event.id);

  const findUsage = (waterSourceId) => usages?.find(({ waterSource }) => waterSource.id === waterSourceId);
  const pump = pumps?.find(({ id }) => id === event.pumpId);
  const otherUsage = findUsage(event.waterSourceId) ?? findUsage(pump?.waterSourceId);
  if (!otherUsage) {
    return null;
  }
  const usage = calculateUsage(otherUsage.usedM3 + (event.volumeM3 || 0), otherUsage.allocationM3);
  if (usage.level === 'normal') {
    return null;
  }
  return (
    <Notice
      tone={usage.level === 'exceeded' ? 'error' : 'warning'}
      message={t(`warning.${usage.level}`, {
        name: otherUsage.waterSource.name,
        ...formatUsage(usage),
      })}
    />
  );
}
