import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { AppText } from '../../../components/common/AppText';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { SPACE } from '../../../constants/metrics';
import { useZonePumps } from '../../pumps/hooks/usePumps';

/** A zone's pumps, and the buttons that record an event or start a run with them. */
export function ZoneRecording({ zoneId }) {
  const { t } = useTranslation('zones');
  const navigation = useNavigation();
  const { data: pumps } = useZonePumps(zoneId);
  const openScreen = (routeName) => navigation.navigate(routeName, { zoneId });

  return (
    <>
      <SectionHeading
        title={t('detail.pumps')}
        action={{ label: t('detail.assignPumps'), onPress: () => openScreen('AssignPumps') }}
      />
      <ChipRow>
        {pumps?.length === 0 && <AppText color="textMuted">{t('detail.noPumps')}</AppText>}
        {pumps?.map((pump) => (
          <Chip
            key={pump.id}
            isRaised
            icon="water-pump"
            label={pump.name}
            onPress={() => navigation.navigate('PumpEditor', { pumpId: pump.id })}
          />
        ))}
      </ChipRow>
      <View style={styles.actions}>
        <ActionButton
          icon="water-plus"
          label={t('detail.record')}
          onPress={() => openScreen('EventEditor')}
          style={styles.record}
        />
        <ActionButton
          variant="outline"
          icon="timer-outline"
          label={t('detail.start')}
          onPress={() => openScreen('StartRun')}
          style={styles.start}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  record: { flexGrow: 8 },
  start: { flexGrow: 1 },
});
