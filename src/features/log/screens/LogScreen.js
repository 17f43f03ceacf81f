import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/common/Page';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { ScrollContent } from '../../../components/common/ScrollContent';
import { SplitView } from '../../../components/common/SplitView';
import { useLayout } from '../../../hooks/useLayout';
import { DayList } from '../components/DayList';
import { EmptyLog } from '../components/EmptyLog';
import { EventDetail } from '../components/EventDetail';
import { LogToolbar } from '../components/LogToolbar';
import { loadNextPage } from '../hooks/useEventPages';
import { useLogDays } from '../hooks/useLogDays';
import { useLogFilters } from '../hooks/useLogFilters';

export function LogScreen({ navigation, route }) {
  const { t } = useTranslation('log');
  const { isTablet } = useLayout();
  const { filters, isFiltered, updateFilters, clearFilters } = useLogFilters(route.params?.filters);
  const [selectedEventId, setSelectedEventId] = useState(null);
  const query = useLogDays(filters);
  const days = query.data ?? [];
  const isEmpty = query.isSuccess && !query.isPlaceholderData && days.length === 0;

  const openEventDetail = useCallback((eventId) => navigation.navigate('EventDetail', { eventId }), [navigation]);

  const renderList = (listProps) => (
    <DayList days={days} filters={filters} onEndReached={() => loadNextPage(query)} {...listProps} />
  );

  function renderContent() {
    if (days.length === 0) {
      return (
        <ScrollContent>
          {isEmpty ? (
            <EmptyLog isFiltered={isFiltered} onClearFilters={clearFilters} />
          ) : (
            <QueryFallback queries={[query]} />
          )}
        </ScrollContent>
      );
    }
    if (!isTablet) {
      return renderList({ onPressEvent: openEventDetail });
    }
    const events = days.flatMap((day) => day.events);
    const selectedEvent = events.find(({ id }) => id === selectedEventId) ?? events[0];
    return (
      <SplitView panel={renderList({ selectedEventId: selectedEvent.id, onPressEvent: setSelectedEventId })}>
        <EventDetail key={selectedEvent.id} event={selectedEvent} />
      </SplitView>
    );
  }

  return (
    <Page
      title={t('tabs.log')}
      icon="format-list-bulleted"
      action={{
        icon: 'history',
        label: t('deletedEvents.title'),
        onPress: () => navigation.navigate('DeletedEvents'),
      }}
    >
      {(isFiltered || !isEmpty) && <LogToolbar filters={filters} onChange={updateFilters} />}
      {renderContent()}
    </Page>
  );
}
