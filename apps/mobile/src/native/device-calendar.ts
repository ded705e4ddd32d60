import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { DeviceCalendar } from '../adapters/device-calendar';
import { getAndroidAllDayRange, getIosAllDayRange } from './all-day-range';

/** From iOS 17 on, and on Android, the dialog runs outside the app and needs no permission. */
const NEEDS_PERMISSION = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

const getAllDayRange = Platform.OS === 'ios' ? getIosAllDayRange : getAndroidAllDayRange;

export const deviceCalendar: DeviceCalendar = {
  async addEvent(event) {
    if (NEEDS_PERMISSION && !(await requestCalendarPermissionsAsync()).granted) return 'permission-denied';

    const { title, notes } = event;
    const { action } = await createEventInCalendarAsync(
      { title, notes, allDay: true, ...getAllDayRange(event, 'system') },
      // In the app's own task, closing Android's dialog returns to the app.
      { startNewActivityTask: false },
    );
    return action === CalendarDialogResultActions.saved ? 'saved' : 'closed';
  },
};
