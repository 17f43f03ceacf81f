import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { useNow } from '../../../hooks/useNow';
import { EventCard } from './EventCard';

/** The days of useLogDays, each under a sticky heading with its totals. */
export function DayList({ days, selectedEventId, onPressEvent, onEndReached }) {
  const { t } = useTranslation('log');
  const { formatDay, formatVolume } = useFormatters();
  const { bottomInset } = useLayout();
  // The tab stays mounted past midnight, when "Today" must become "Yesterday".
  const now = useNow();

  return (
    <SectionList
      stickySectionHeadersEnabled
      testID="dayList"
      sections={days.map((day) => ({ key: day.start, data: day.events, day }))}
      extraData={now}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={20}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      onEndReached={onEndReached}
      renderSectionHeader={({ section: { day } }) => (
        <SectionHeading
          title={formatDay(day.start)}
          detail={`${t('eventCount', { count: day.eventCount })} · ${formatVolume(day.volumeM3)}`}
          style={styles.heading}
        />
      )}
      renderItem={({ item: event }) => (
        <EventCard
          event={event}
          title={event.zoneName ?? t('unknownName')}
          isSelected={event.id === selectedEventId}
          onPress={() => onPressEvent(event.id)}
          style={styles.card}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, backgroundColor: PALETTE.canvas },
  card: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
});
