import type { CalendarEvent } from '@campus-helper/core/content/schema';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { View } from 'react-native';
import { formatDate } from '../../format/dates';
import { joinDetails } from '../../format/details';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { formatCountdown, formatEventRange, isEventPast } from './school-calendar';

interface EventRowProps {
  event: CalendarEvent;
  today: string;
  isNext: boolean;
  onAdd: (event: CalendarEvent) => void;
}

export function EventRow({ event, today, isNext, onAdd }: EventRowProps) {
  const { title, startDate, termLabel } = event;
  const isPast = isEventPast(event, today);
  const range = formatEventRange(event);
  const countdown = isNext ? formatCountdown(event, today) : null;
  const details = joinDetails([range, termLabel]);
  const sentence = [title, range ?? formatDate(startDate, 'EEEE, MMMM d'), termLabel, countdown].filter(Boolean);
  const textColor = isPast ? 'textSecondary' : 'text';

  return (
    <View className={`flex-row items-center pl-3 pr-1.5 ${isNext ? 'bg-accentSurface' : ''}`}>
      <View
        accessible
        role="group"
        aria-label={sentence.join(', ')}
        className="flex-1 flex-row items-center gap-3 py-2.5"
      >
        <View className="min-w-11 items-center">
          <Text variant="caption" weight="semibold" color={isNext ? 'accent' : 'textSecondary'} isScaleLimited>
            {formatDate(startDate, 'EEE').toUpperCase()}
          </Text>
          <Text variant="title" color={isNext ? 'accent' : textColor} isScaleLimited>
            {formatDate(startDate, 'd')}
          </Text>
        </View>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="max-w-full">
            <Text weight="semibold" color={textColor}>
              {title}
            </Text>
            {details ? (
              <Text variant="secondary" color="textSecondary">
                {details}
              </Text>
            ) : null}
          </View>
          {countdown !== null && <Badge label={countdown} tone="accent" />}
        </View>
      </View>
      {!isPast && (
        <IconButton
          icon={CalendarPlus}
          label={`Add ${title} to my calendar`}
          variant="plain"
          color={isNext ? 'accent' : undefined}
          onPress={() => onAdd(event)}
        />
      )}
    </View>
  );
}
