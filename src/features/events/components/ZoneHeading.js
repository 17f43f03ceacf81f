import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ZoneThumbnail } from '../../../components/map/ZoneThumbnail';
import { SIZE, SPACE } from '../../../constants/metrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeZone } from '../../zones/describeZone';

export function ZoneHeading({ zone }) {
  const { formatArea } = useFormatters();
  return (
    <View style={styles.row}>
      <ZoneThumbnail zone={zone} size={SIZE.touchTarget} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{zone.name}</AppText>
        <AppText variant="detail" color="textMuted" numberOfLines={1}>
          {describeZone(zone, formatArea)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
