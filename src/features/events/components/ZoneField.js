import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { SelectSheet } from '../../../components/common/SelectSheet';
import { ZoneThumbnail } from '../../../components/map/ZoneThumbnail';
import { SIZE, SPACE } from '../../../constants/metrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeZone } from '../../zones/describeZone';
import { useZoneOptions } from '../hooks/useZoneOptions';

// Mounted only while it is open, so that opening the form does not read every zone.
function ZoneSelectSheet({ zoneId, onChange, onClose }) {
  const { t } = useTranslation('events');
  const { zonesQuery, options } = useZoneOptions();
  return (
    <SelectSheet
      isVisible={zonesQuery.isSuccess}
      title={t('zoneChoice.changeZone')}
      options={options}
      value={zoneId}
      onChange={(selectedId) => onChange(zonesQuery.data.find((zone) => zone.id === selectedId))}
      onClose={onClose}
    />
  );
}

export function ZoneField({ zone, onChange }) {
  const { t } = useTranslation('events');
  const { formatArea } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.row}>
      <ZoneThumbnail zone={zone} size={SIZE.touchTarget} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{zone.name}</AppText>
        <AppText variant="detail" color="textMuted" numberOfLines={1}>
          {describeZone(zone, formatArea)}
        </AppText>
      </View>
      <ActionButton
        variant="link"
        label={t('zoneChoice.change')}
        aria-label={t('zoneChoice.changeZone')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ZoneSelectSheet zoneId={zone.id} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
