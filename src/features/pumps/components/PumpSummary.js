import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWaterSources } from '../../waterSources/hooks/useWaterSources';
import { useActiveZones } from '../../zones/hooks/useZones';
import { useAssignedZoneIds } from '../hooks/usePumps';
import { summarizeZones } from '../summarizeZones';

export function PumpSummary({ pump }) {
  const { t } = useTranslation('pumps');
  const { formatFlowRate, formatMeterUnit, formatMoney } = useFormatters();
  const { data: zones } = useActiveZones();
  const { data: zoneIds } = useAssignedZoneIds(pump.id);
  const waterSource = useWaterSources().data?.find(({ id }) => id === pump.waterSourceId);

  return (
    <Surface style={styles.card}>
      <Property label={t('editor.flowRate')} value={formatFlowRate(pump)} />
      <Property
        label={t('editor.cost')}
        value={pump.costPerHour === null ? t('detail.noCost') : formatMoney(pump.costPerHour)}
      />
      <Property label={t('meterUnit')} value={formatMeterUnit(pump.meterFactorM3)} />
      {waterSource && <Property label={t('waterSource')} value={waterSource.name} />}
      {zones && zoneIds && <Property isWide label={t('zones.label')} value={summarizeZones(zones, zoneIds, t)} />}
      {pump.notes !== '' && <Property isWide label={t('notes')} value={pump.notes} />}
    </Surface>
  );
}

function Property({ label, value, isWide = false }) {
  return (
    <View accessible style={isWide ? styles.wideProperty : styles.property}>
      <AppText variant="detail" color="textMuted">
        {label}
      </AppText>
      <AppText variant={isWide ? 'body' : 'bodyStrong'}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
  property: { width: '50%', paddingRight: SPACE.sm },
  wideProperty: { width: '100%' },
});
