import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/common/ActionButton';
import { Page } from '../../../components/common/Page';
import { SearchField } from '../../../components/common/SearchField';
import { SPACE } from '../../../constants/metrics';
import { useFarm } from '../../../hooks/useFarm';
import { useLayout } from '../../../hooks/useLayout';
import { NoZones } from './NoZones';
import { ZoneList } from './ZoneList';

/** The zone list of a tablet. */
export function ZonePanel({ onChangeSearch, onNewZone, onOpenMenu, ...listProps }) {
  const { t } = useTranslation('zones');
  const farm = useFarm();
  const { isShort, panelBottomInset } = useLayout();
  const { zones, search } = listProps;
  const newZoneAction = { icon: 'vector-polygon', label: t('newZone'), onPress: onNewZone };

  return (
    <Page title={farm.name} icon="water" action={{ icon: 'dots-vertical', label: t('menu.open'), onPress: onOpenMenu }}>
      {zones.length === 0 ? (
        <NoZones message={t('empty.message')} action={newZoneAction} />
      ) : (
        <>
          <View style={styles.searchRow}>
            <SearchField
              label={t('list.search', { count: zones.length })}
              value={search}
              onChangeText={onChangeSearch}
              style={styles.search}
            />
            {isShort && <ActionButton {...newZoneAction} />}
          </View>
          <ZoneList bottomPadding={isShort ? panelBottomInset : 0} {...listProps} />
          {!isShort && <ActionButton {...newZoneAction} style={[styles.newZone, { marginBottom: panelBottomInset }]} />}
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: SPACE.sm, margin: SPACE.lg, marginBottom: SPACE.sm },
  search: { flex: 1 },
  newZone: { marginHorizontal: SPACE.lg, marginTop: SPACE.sm },
});
