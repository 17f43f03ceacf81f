import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { SPACE } from '../../../constants/metrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUsageFormatter } from '../hooks/useUsageFormatter';

const TONES_BY_LEVEL = { normal: 'water', nearLimit: 'warning', exceeded: 'error' };

/** Shows one entry of useSeasonUsage: the source's name, what is left, a bar, and what was used. */
export function AllocationMeter({ usage }) {
  const { waterSource, range, usedM3, allocationM3, level } = usage;
  const { t } = useTranslation('waterSources');
  const { formatDate } = useFormatters();
  const formatUsage = useUsageFormatter();
  const tone = TONES_BY_LEVEL[level];
  const hasAllocation = allocationM3 !== null;
  const values = { ...formatUsage(usage), date: formatDate(range.start) };
  const remainderKey = level === 'exceeded' ? 'usage.over' : 'usage.left';

  return (
    <View style={styles.meter}>
      <View style={styles.row}>
        <AppText variant="bodyStrong" style={styles.name}>
          {waterSource.name}
        </AppText>
        <View style={styles.row}>
          {level !== 'normal' && <Icon name="alert-outline" color={tone} size={18} />}
          <AppText variant="detail" color={level === 'normal' ? 'textMuted' : tone}>
            {t(hasAllocation ? remainderKey : 'usage.noAllocation', values)}
          </AppText>
        </View>
      </View>
      {hasAllocation && (
        <ProgressBar label={t('usage.progress')} fraction={usedM3 > 0 ? usedM3 / allocationM3 : 0} tone={tone} />
      )}
      <AppText variant="caption" color="textMuted">
        {t(hasAllocation ? 'usage.used' : 'usage.usedWithoutAllocation', values)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACE.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xs },
  name: { flexGrow: 1, flexShrink: 1 },
});
