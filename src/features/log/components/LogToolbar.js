import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { IconButton } from '../../../components/common/IconButton';
import { SearchField } from '../../../components/common/SearchField';
import { ELEVATION, SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { LogFilterChips } from './LogFilterChips';

export function LogToolbar({ filters, onChange }) {
  const { t } = useTranslation('log');
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const recordButtonProps = {
    icon: 'water-plus',
    label: t('record'),
    onPress: () => navigation.navigate('EventEditor', {}),
  };

  return (
    <View>
      <View style={styles.searchRow}>
        <SearchField
          label={t('search')}
          value={filters.search}
          onChangeText={(search) => onChange({ search })}
          style={styles.search}
        />
        {isTablet ? <ActionButton {...recordButtonProps} /> : <IconButton variant="water" {...recordButtonProps} />}
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <LogFilterChips filters={filters} onChange={onChange} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
  },
  search: { flex: 1, ...ELEVATION.card },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
