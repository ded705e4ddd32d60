import { useLocalSearchParams } from 'expo-router';
import { EditEntryScreen } from '../../features/diary/entry/edit-entry-screen';

export default function EntryRoute() {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <EditEntryScreen entryId={entryId} />;
}
