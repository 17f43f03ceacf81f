import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, SectionList, StyleSheet } from 'react-native';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { SPACE } from '../../../constants/metrics';
import { PALETTE } from '../../../constants/palette';
import { getDayStart } from '../../../domain/eventDays';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { useNow } from '../../../hooks/useNow';
import { EventCard } from './EventCard';

/** The days of useLogDays, each under a sticky heading with its totals. New `filters` scroll it to the top. */
export function DayList({ days, filters, selectedEventId, onPressEvent, onEndReached }) {
  const { timeZone } = useFormatters();
  const { bottomInset } = useLayout();
  const listRef = useRef(null);
  const todayStart = getDayStart(useNow(), timeZone);

  useEffect(() => {
    listRef.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [filters]);

  return (
    <SectionList
      ref={listRef}
      stickySectionHeadersEnabled
      testID="dayList"
      sections={days.map((day) => ({ key: day.start, data: day.events, day }))}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      initialNumToRender={20}
      windowSize={7}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      onEndReached={onEndReached}
      // The key renews the headings at midnight, when "Today" becomes "Yesterday".
      renderSectionHeader={({ section }) => <DayHeading key={todayStart} day={section.day} />}
      renderItem={({ item }) => (
        <EventRow event={item} isSelected={item.id === selectedEventId} onPress={onPressEvent} />
      )}
    />
  );
}

const DayHeading = memo(function DayHeading({ day }) {
  const { t } = useTranslation('log');
  const { formatDay, formatVolume } = useFormatters();
  const totals = `${t('eventCount', { count: day.eventCount })} · ${formatVolume(day.volumeM3)}`;
  return <SectionHeading title={formatDay(day.start)} detail={totals} style={styles.heading} />;
});

const EventRow = memo(function EventRow({ event, isSelected, onPress }) {
  const { t } = useTranslation('log');
  const title = event.zoneName ?? t('unknownName');
  return (
    <EventCard
      event={event}
      title={title}
      isSelected={isSelected}
      onPress={() => onPress(event.id)}
      style={styles.card}
    />
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, backgroundColor: PALETTE.canvas },
  card: { marginHorizontal: SPACE.lg, marginBottom: SPACE.sm },
});
