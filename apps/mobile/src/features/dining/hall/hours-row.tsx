import { getDayHours, listLabelHours, type LabelHours } from '@campus-helper/core/hours/day-hours';
import { listDates } from '@campus-helper/core/time/iso-date';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../../format/dates';
import { Icon } from '../../../ui/icon';
import { Touchable } from '../../../ui/touchable';
import type { HallState } from '../hours/hall-state';
import { formatDayHours, formatDayName, formatPeriod } from '../hours/hours-text';
import { DisclosureRow } from './disclosure-row';
import { ValueLine } from './value-line';

function formatLabelHours({ periods, closedNote }: LabelHours): string[] {
  return periods.length > 0 ? periods.map(formatPeriod) : [closedNote ?? 'Closed'];
}

/** One weekday. Where the hall has venues or meal periods on that date, it expands to their hours. */
function WeekdayHours({ hallState: { rules, status }, date }: { hallState: HallState; date: string }) {
  const isServiceDate = date === status.serviceDate;
  const [isExpanded, setIsExpanded] = useState(isServiceDate);
  const dayHours = getDayHours(rules, date);
  const labelHours = listLabelHours(rules, date);
  const line = (
    <ValueLine
      variant="secondary"
      weight={isServiceDate ? 'semibold' : 'regular'}
      label={formatDate(date, 'EEEE')}
      values={formatDayHours(dayHours)}
    />
  );
  if (dayHours.kind !== 'open' || labelHours.every(({ label }) => label === null)) {
    return (
      <View accessible className="py-1.5 pr-[30px]">
        {line}
      </View>
    );
  }

  return (
    <View>
      <Touchable
        role="button"
        aria-expanded={isExpanded}
        className="min-h-11 flex-row items-center gap-3 py-1.5"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        {line}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
      </Touchable>
      {isExpanded && (
        <View className="mb-1.5 rounded-field bg-background px-3 py-1.5">
          {labelHours.map((hours) => (
            <View key={hours.label} accessible className="py-1.5">
              <ValueLine variant="secondary" label={hours.label ?? 'Main hours'} values={formatLabelHours(hours)} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

export function HoursRow({ hallState }: { hallState: HallState }) {
  const { status, today, dayHours } = hallState;
  return (
    <DisclosureRow
      icon={Clock}
      title="Hours"
      summaryLabel={formatDayName(status.serviceDate, today)}
      summaryValues={formatDayHours(dayHours)}
    >
      {listDates(status.serviceDate, 7).map((date) => (
        <WeekdayHours key={date} hallState={hallState} date={date} />
      ))}
    </DisclosureRow>
  );
}
