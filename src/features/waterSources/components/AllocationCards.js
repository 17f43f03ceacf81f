import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { Surface } from '../../../components/common/Surface';
import { RADIUS, SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useNow } from '../../../hooks/useNow';
import { useSeasonUsage } from '../hooks/useWaterSources';
import { AllocationMeter } from './AllocationMeter';

/** One card with `style` for each water source's use this season, or a prompt to add the first source. */
export function AllocationCards({ style }) {
  const { t } = useTranslation('waterSources');
  const navigation = useNavigation();
  const { data: usages } = useSeasonUsage(useNow());

  if (usages?.length === 0) {
    return (
      <ListRow
        icon="plus"
        label={t('add')}
        description={t('prompt')}
        trailing={null}
        onPress={() => navigation.navigate('WaterSourceEditor')}
        style={[styles.prompt, style]}
      />
    );
  }
  return usages?.map((usage) => (
    <Surface
      key={usage.waterSource.id}
      accessibilityHint={t('openHint')}
      onPress={() => navigation.navigate('WaterSources')}
      style={[styles.card, style]}
    >
      <AllocationMeter usage={usage} />
    </Surface>
  ));
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', paddingVertical: SPACE.md },
  prompt: {
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: PALETTE.comparisonChart,
  },
});
