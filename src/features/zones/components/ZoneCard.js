import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Surface } from '../../../components/common/Surface';
import { Touchable } from '../../../components/common/Touchable';
import { ZoneThumbnail } from '../../../components/map/ZoneThumbnail';
import { SPACE } from '../../../constants/metrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeZone } from '../describeZone';

/** A zone's row in a list. `action` is a button that stands at its end. */
export function ZoneCard({ zone, caption, action, onPress }) {
  const { formatArea } = useFormatters();
  const description = describeZone(zone, formatArea);
  return (
    <Surface style={styles.card}>
      <Touchable
        aria-label={[zone.name, description, caption].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.summary}
      >
        <ZoneThumbnail zone={zone} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{zone.name}</AppText>
          <AppText variant="detail" color="textMuted" numberOfLines={2}>
            {description}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="textMuted" style={styles.caption}>
              {caption}
            </AppText>
          )}
        </View>
      </Touchable>
      {action}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.md,
    padding: 0,
    paddingRight: SPACE.md,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  // An empty caption keeps its line, so that rows do not jump when it loads.
  caption: { minHeight: 16 },
});
