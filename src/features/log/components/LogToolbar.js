import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { IconButton } from '../../../components/common/IconButton';
import { SearchField } from '../../../components/common/SearchField';
import { ELEVATION, SIZE, SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { LogFilterChips } from './LogFilterChips';

const MIN_SINGLE_ROW_WIDTH = 1024;

export function LogToolbar({ filters, onChange }) {
  const { t } = useTranslation('log');
  const navigation = useNavigation();
  const { isTablet, isShort, width, fontScale } = useLayout();
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale || (isTablet && isShort);
  const recordButtonProps = {
    icon: 'water-plus',
    label: t('record'),
    onPress: () => navigation.navigate('EventEditor', {}),
  };

  const chips = (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <LogFilterChips filters={filters} onChange={onChange} />
    </ScrollView>
  );

  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <SearchField
          label={t('search')}
          value={filters.search}
          onChangeText={(search) => onChange({ search })}
          style={[ELEVATION.card, isSingleRow ? styles.panelSearch : styles.fullSearch]}
        />
        {isSingleRow && chips}
        {isTablet && !isShort ? (
          <ActionButton {...recordButtonProps} />
        ) : (
          <IconButton variant="water" {...recordButtonProps} />
        )}
      </View>
      {!isSingleRow && chips}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACE.sm, paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.lg },
  fullSearch: { flex: 1 },
  panelSearch: { width: SIZE.sidePanel - 2 * SPACE.lg },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
