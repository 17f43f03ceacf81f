import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { SIZE, SPACE } from '../../../constants/metrics';
import { useLayout } from '../../../hooks/useLayout';
import { RestoreButton } from '../../archive/components/RestoreButton';
import { RunningBanners } from '../../events/components/RunningBanners';
import { EventCard } from '../../log/components/EventCard';
import { loadNextPage, useEventPages } from '../../log/hooks/useEventPages';
import { ZoneRecording } from './ZoneRecording';
import { ZoneSeasonTotals } from './ZoneSeasonTotals';
import { ZoneSummary } from './ZoneSummary';

export function ZoneDetail({ zone, onBack }) {
  const { t } = useTranslation('zones');
  const navigation = useNavigation();
  const { bottomInset } = useLayout();
  const eventsQuery = useEventPages({ zoneIds: [zone.id] });
  const isActive = zone.status === 'active';
  const editAction = {
    icon: 'pencil-outline',
    label: t('detail.edit'),
    onPress: () => navigation.navigate('ZoneEditor', { zoneId: zone.id }),
  };

  const header = (
    <View style={styles.header}>
      {!isActive && <Notice icon="archive-outline" message={t('archive.notice')} />}
      <ZoneSummary zone={zone} />
      <RunningBanners zoneId={zone.id} />
      <ZoneSeasonTotals zone={zone} />
      {isActive ? <ZoneRecording zoneId={zone.id} /> : <RestoreButton table="zone" record={zone} />}
      <SectionHeading title={t('detail.events')} />
    </View>
  );
  const noEvents = (
    <AppText color="textMuted" style={styles.row}>
      {t('detail.noEvents')}
    </AppText>
  );

  return (
    <Page title={zone.name} onBack={onBack} action={isActive ? editAction : null}>
      <View style={styles.column}>
        <FlashList
          data={eventsQuery.data ?? []}
          keyExtractor={(event) => event.id}
          renderItem={({ item: event }) => (
            <EventCard
              event={event}
              onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
              style={styles.row}
            />
          )}
          onEndReached={() => loadNextPage(eventsQuery)}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: bottomInset }}
          ListHeaderComponent={header}
          ListEmptyComponent={eventsQuery.data ? noEvents : <QueryFallback queries={[eventsQuery]} />}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: SIZE.maxFormWidth, alignSelf: 'center' },
  header: { gap: SPACE.md, padding: SPACE.lg, paddingBottom: SPACE.md },
  row: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
});
