import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { EmptyState } from '../../../components/common/EmptyState';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { SIZE, SPACE } from '../../../constants/metrics';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { EventCard } from '../components/EventCard';
import { loadNextPage, useEventPages } from '../hooks/useEventPages';

export function DeletedEventsScreen({ navigation }) {
  const { t } = useTranslation('log');
  const { formatDay } = useFormatters();
  const { bottomInset } = useLayout();
  const query = useEventPages({ isDeleted: true });

  return (
    <Page title={t('deletedEvents.title')} onBack={navigation.goBack}>
      {!query.data && <QueryFallback queries={[query]} />}
      {query.data?.length === 0 && (
        <EmptyState icon="history" title={t('deletedEvents.emptyTitle')} message={t('deletedEvents.emptyMessage')} />
      )}
      {query.data?.length > 0 && (
        <FlatList
          data={query.data}
          contentContainerStyle={[styles.list, { paddingBottom: bottomInset }]}
          onEndReached={() => loadNextPage(query)}
          ListHeaderComponent={
            <AppText variant="detail" color="textMuted" style={styles.hint}>
              {t('deletedEvents.hint')}
            </AppText>
          }
          renderItem={({ item: event }) => (
            <EventCard
              event={event}
              title={`${event.zoneName ?? t('unknownName')} · ${formatDay(event.start)}`}
              onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
              style={styles.card}
            />
          )}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: SIZE.maxFormWidth, alignSelf: 'center', padding: SPACE.lg },
  hint: { marginBottom: SPACE.md },
  card: { marginBottom: SPACE.sm },
});
