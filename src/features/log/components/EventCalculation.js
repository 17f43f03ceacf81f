import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconTile } from '../../../components/common/IconTile';
import { Surface } from '../../../components/common/Surface';
import { SPACE } from '../../../constants/metrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { explainEvent } from '../explainEvent';

/** The event's volume, depth and cost, each with how it was reached. */
export function EventCalculation({ event }) {
  const { t } = useTranslation('log');
  const formatters = useFormatters();
  const { volume, depth, cost } = explainEvent(event, { formatters, t });

  return (
    <Surface style={styles.card}>
      <CalculationRow icon={event.volumeSource === 'meter' ? 'counter' : 'water'} tone="water" {...volume} />
      <CalculationRow icon="waves" tone="water" {...depth} />
      <CalculationRow icon="cash" tone="green" {...cost} />
      <AppText variant="caption" color="textMuted">
        {t('calculation.ratesNote')}
      </AppText>
    </Surface>
  );
}

function CalculationRow({ icon, tone, label, result, method, formula }) {
  return (
    <View accessible style={styles.row}>
      <IconTile name={icon} tone={tone} size={40} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="title" color={tone === 'water' ? 'water' : 'text'}>
            {result}
          </AppText>
        </View>
        {formula !== null && <AppText variant="detail">{formula}</AppText>}
        <AppText variant="detail" color="textMuted">
          {method}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.md },
  text: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
