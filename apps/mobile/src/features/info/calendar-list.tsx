import type { CalendarEvent, Campus, ContentMeta } from '@campus-helper/core/content/schema';
import { useScrollToTop } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useRef, useState } from 'react';
import { useContentRefresh } from '../../data/content/use-content-refresh';
import { useClockValue } from '../../data/use-clock';
import { formatIsoDate } from '../../format/dates';
import { formatCount } from '../../format/numbers';
import { CardSegment } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { useScrollProps } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { usePullToRefresh } from '../../ui/use-pull-to-refresh';
import { VirtualList, type VirtualListRef } from '../../ui/virtual-list';
import { EventRow } from './event-row';
import { buildCalendarRows, isEventPast, listSchoolYearEvents, type CalendarRow } from './school-calendar';
import { useAddToCalendar } from './use-add-to-calendar';

function PastEventsToggle({ count, isExpanded, onPress }: { count: number; isExpanded: boolean; onPress: () => void }) {
  return (
    <Touchable
      role="button"
      aria-expanded={isExpanded}
      className="min-h-11 flex-row items-center justify-center gap-1.5"
      onPress={onPress}
    >
      <Text variant="secondary" weight="semibold" color="accent" className="shrink">
        {isExpanded ? 'Hide' : 'Show'} {formatCount(count, 'past event')}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="accent" size={16} />
    </Touchable>
  );
}

interface CalendarListProps {
  events: CalendarEvent[];
  meta: ContentMeta;
  campus: Campus;
}

/** Past events are collapsed, so that the list opens at the next one. */
export function CalendarList({ events, meta, campus }: CalendarListProps) {
  const today = useClockValue((nowMs) => formatIsoDate(nowMs, campus.timeZone));
  const { refresh, isDownloading } = useContentRefresh();
  const addToCalendar = useAddToCalendar(campus.name);
  const [arePastEventsShown, setArePastEventsShown] = useState(false);
  const listRef = useRef<VirtualListRef<CalendarRow>>(null);
  useScrollToTop(listRef);

  const { rows, nextEvent, pastCount } = useMemo(() => {
    const yearEvents = listSchoolYearEvents(events, meta);
    const remainingEvents = yearEvents.filter((event) => !isEventPast(event, today));
    return {
      rows: buildCalendarRows(arePastEventsShown ? yearEvents : remainingEvents),
      nextEvent: remainingEvents[0],
      pastCount: yearEvents.length - remainingEvents.length,
    };
  }, [events, meta, today, arePastEventsShown]);

  function renderRow({ item, index }: { item: CalendarRow; index: number }) {
    if (item.kind === 'month') {
      return (
        <Text variant="title" role="heading" className={`px-1 pb-2 ${index === 0 && pastCount > 0 ? '' : 'pt-5'}`}>
          {item.title}
        </Text>
      );
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <EventRow event={item.event} today={today} isNext={item.event === nextEvent} onAdd={addToCalendar} />
      </CardSegment>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePullToRefresh(refresh)}
      ListHeaderComponent={
        <>
          {!nextEvent && (
            <EmptyState
              icon={CalendarClock}
              title={pastCount > 0 ? "Next year's calendar not yet published" : 'Calendar not yet published'}
              message="New dates will show up here once your campus publishes them."
              action={{ label: 'Check again', onPress: () => void refresh(), isBusy: isDownloading }}
            />
          )}
          {pastCount > 0 && (
            <PastEventsToggle
              count={pastCount}
              isExpanded={arePastEventsShown}
              onPress={() => setArePastEventsShown(!arePastEventsShown)}
            />
          )}
        </>
      }
      {...useScrollProps()}
    />
  );
}
