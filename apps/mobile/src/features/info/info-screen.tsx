import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { View } from 'react-native';
import { ContentPlaceholder } from '../../components/content-placeholder';
import { useContentSection } from '../../data/content/use-content';
import { LargeTitle } from '../../ui/headers';
import { IconButton } from '../../ui/icon-button';
import { Screen, ScrollBody } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { CalendarList } from './calendar-list';
import { ContactList } from './contact-list';

const SEGMENTS = [
  { value: 'contacts', label: 'Contacts' },
  { value: 'calendar', label: 'Calendar' },
] as const;

type SegmentName = (typeof SEGMENTS)[number]['value'];

function CalendarSegment() {
  const overview = useContentSection('overview');
  const events = useContentSection('calendarEvents');
  if (overview && events) return <CalendarList events={events} meta={overview.meta} campus={overview.campus} />;
  if (overview === undefined || events === undefined) return null;
  return (
    <ScrollBody className="pt-4">
      <ContentPlaceholder />
    </ScrollBody>
  );
}

export function InfoScreen() {
  const [segmentName, setSegmentName] = useState<SegmentName>('contacts');
  return (
    <Screen>
      <View className="gap-3 px-4 pb-1">
        <LargeTitle
          title="Info"
          trailing={<IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />}
        />
        <SegmentedControl label="Section" segments={SEGMENTS} value={segmentName} onChange={setSegmentName} />
      </View>
      {segmentName === 'contacts' ? <ContactList /> : <CalendarSegment />}
    </Screen>
  );
}
