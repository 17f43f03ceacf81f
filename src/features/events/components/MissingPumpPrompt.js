import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { Notice } from '../../../components/common/Notice';
import { SPACE } from '../../../constants/metrics';
import { usePumps } from '../../pumps/hooks/usePumps';

export function MissingPumpPrompt({ zoneId }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { data: farmPumps = [] } = usePumps();

  return (
    <>
      <Notice tone="water" message={t('pump.noneAssigned')} />
      <View style={styles.buttons}>
        {farmPumps.some((pump) => pump.status === 'active') && (
          <ActionButton
            variant="outline"
            label={t('pump.assign')}
            onPress={() => navigation.navigate('AssignPumps', { zoneId })}
            style={styles.button}
          />
        )}
        <ActionButton
          variant="outline"
          icon="plus"
          label={t('pump.add')}
          onPress={() => navigation.navigate('PumpEditor', { zoneId })}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
