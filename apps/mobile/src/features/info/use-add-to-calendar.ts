import type { CalendarEvent } from '@campus-helper/core/content/schema';
import { useRef } from 'react';
import { Linking } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { playHaptic } from '../../ui/haptics';
import { useToasts } from '../../ui/toast-store';
import { getEndDate } from './school-calendar';

/** Returns a function that opens the system's dialog for an event, and reports the result. */
export function useAddToCalendar(campusName: string): (event: CalendarEvent) => void {
  const { deviceCalendar } = useAdapters();
  const { showToast } = useToasts();
  const isDialogOpen = useRef(false);

  async function addEvent(event: CalendarEvent): Promise<void> {
    const result = await deviceCalendar.addEvent({
      title: event.title,
      notes: [campusName, event.termLabel].filter(Boolean).join(', '),
      startDate: event.startDate,
      endDate: getEndDate(event),
    });
    if (result === 'saved') {
      playHaptic('success');
      showToast({ message: `Added ${event.title} to your calendar` });
    } else if (result === 'permission-denied') {
      showToast({
        message: 'Allow calendar access to add events.',
        action: { label: 'Open Settings', onPress: () => void Linking.openSettings() },
      });
    }
  }

  return (event) => {
    // iOS rejects a second dialog, which a double tap would request.
    if (isDialogOpen.current) return;
    isDialogOpen.current = true;
    addEvent(event)
      .catch(() => showToast({ message: 'Couldn’t open your calendar app.' }))
      .finally(() => (isDialogOpen.current = false));
  };
}
