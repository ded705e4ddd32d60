import type { Period } from '@campus-helper/core/hours/periods';
import { View, type DimensionValue } from 'react-native';
import { getServiceMinute, type HallState } from '../hours/hall-state';
import { getStatusTone } from '../hours/hours-text';
import { useCampusClockValue } from '../hours/use-hall-states';

// All rows share one axis, from 5 AM to 3 AM, so that their bars can be compared.
const AXIS_START_MINUTE = 5 * 60;
const AXIS_END_MINUTE = 27 * 60;

const BAR_CLASSES = { success: 'bg-success', warning: 'bg-amber', neutral: 'bg-textSecondary' };

/** Rounds to half a percent, which is under two points, so that the marker re-renders only when it visibly moves. */
function getAxisPercent(minute: number): number {
  const fraction = (minute - AXIS_START_MINUTE) / (AXIS_END_MINUTE - AXIS_START_MINUTE);
  return Math.round(Math.min(1, Math.max(0, fraction)) * 200) / 2;
}

function formatPercent(percent: number): DimensionValue {
  return `${percent}%`;
}

function listBarPeriods({ status, dayHours }: HallState): Period[] {
  const isAlwaysOpen = status.kind === 'open' && status.closingTime === null;
  if (isAlwaysOpen) return [{ opensMinute: AXIS_START_MINUTE, closesMinute: AXIS_END_MINUTE }];
  return dayHours.kind === 'open' ? dayHours.periods : [];
}

function NowMarker({ serviceDate }: { serviceDate: string }) {
  const percent = useCampusClockValue((clock) => getAxisPercent(getServiceMinute(serviceDate, clock)));
  return (
    <View
      className="absolute -ml-0.5 h-2.5 w-[3px] rounded-full bg-text"
      style={{ left: formatPercent(percent ?? 0) }}
    />
  );
}

/** Draws the day's periods and the current time. It is decoration: the row's text says the same. */
export function HoursTimeline({ hallState }: { hallState: HallState }) {
  const { status } = hallState;
  return (
    <View aria-hidden className="h-2.5 min-w-24 flex-1 justify-center">
      <View className="h-1 rounded-full bg-fill" />
      {listBarPeriods(hallState).map(({ opensMinute, closesMinute }) => (
        <View
          key={opensMinute}
          className={`absolute h-1 rounded-full opacity-60 ${BAR_CLASSES[getStatusTone(status)]}`}
          style={{
            left: formatPercent(getAxisPercent(opensMinute)),
            right: formatPercent(100 - getAxisPercent(closesMinute)),
          }}
        />
      ))}
      <NowMarker serviceDate={status.serviceDate} />
    </View>
  );
}
