import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/metrics';
import { useActiveRuns } from '../hooks/useActiveRuns';
import { RunningBanner } from './RunningBanner';

/** Shows a banner for each run of the farm, or of the zone with `zoneId`. Renders nothing when there is none. */
export function RunningBanners({ zoneId, style }) {
  const { data: allRuns = [] } = useActiveRuns();
  const runs = zoneId ? allRuns.filter((run) => run.zoneId === zoneId) : allRuns;
  if (runs.length === 0) {
    return null;
  }
  return (
    <View style={[styles.list, style]}>
      {runs.map((run) => (
        <RunningBanner key={run.id} run={run} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
});
