import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/common/EmptyState';
import { OptionList } from '../../../components/common/OptionList';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { SIZE, SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { useZoneOptions } from '../hooks/useZoneOptions';

export function ZoneChoice({ onChoose }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { bottomInset } = useLayout();
  const { zonesQuery, options } = useZoneOptions();

  if (!zonesQuery.data) {
    return <QueryFallback queries={[zonesQuery]} />;
  }
  if (zonesQuery.data.length === 0) {
    return (
      <EmptyState
        icon="vector-polygon"
        title={t('zoneChoice.emptyTitle')}
        message={t('zoneChoice.emptyMessage')}
        action={{ icon: 'plus', label: t('zoneChoice.newZone'), onPress: () => navigation.navigate('ZoneEditor') }}
      />
    );
  }

  return (
    <View style={[styles.column, { paddingBottom: bottomInset }]}>
      <SectionHeading title={t('zoneChoice.heading')} />
      <OptionList role="radio" options={options} selectedValues={[]} onPressOption={onChoose} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.maxFormWidth,
    alignSelf: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
});
