import type { WeatherAlert } from '@campus-helper/core/api/weather';
import { MINUTE_MS } from '@campus-helper/core/time/durations';
import { countDaysBetween } from '@campus-helper/core/time/iso-date';
import { formatDate, formatIsoDate, formatTime } from '../../format/dates';

/** Returns the alerts that stay in effect for the whole minute from `minuteMs`, so that none outlives its end. */
export function listActiveAlerts(alerts: WeatherAlert[], minuteMs: number): WeatherAlert[] {
  return alerts.filter((alert) => Date.parse(alert.endsAt) >= minuteMs + MINUTE_MS);
}

/** Returns "Until 10 PM", or "Thu 7 AM until Fri 1 PM" for an alert that has not started. */
export function formatAlertPeriod({ startsAt, endsAt }: WeatherAlert, nowMs: number, timeZone: string): string {
  function formatAlertTime(timestamp: string): string {
    const timeMs = Date.parse(timestamp);
    const date = formatIsoDate(timeMs, timeZone);
    const dayOffset = countDaysBetween(formatIsoDate(nowMs, timeZone), date);
    const time = formatTime(timeMs, timeZone);
    return dayOffset === 0 ? time : `${formatDate(date, dayOffset < 7 ? 'EEE' : 'MMM d,')} ${time}`;
  }

  const end = formatAlertTime(endsAt);
  return Date.parse(startsAt) > nowMs ? `${formatAlertTime(startsAt)} until ${end}` : `Until ${end}`;
}
