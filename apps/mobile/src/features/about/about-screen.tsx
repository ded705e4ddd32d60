import Constants from 'expo-constants';
import { Image, View } from 'react-native';
import appIcon from '../../../assets/icon.png';
import { useAdapters } from '../../adapters/adapters';
import { useContentSection } from '../../data/content/use-content';
import { useContentRefresh } from '../../data/content/use-content-refresh';
import { useToday } from '../../data/use-clock';
import { formatPastTime, toZonedTime } from '../../format/dates';
import { RowCard } from '../../ui/card';
import { NavigationBar, SectionLabel } from '../../ui/headers';
import { Screen, ScrollBody } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CREDITS, PRIVACY_NOTES, type Note } from './about-notes';

const ICON_STYLE = { width: 80, height: 80, borderRadius: 18 };

function NoteSection({ title, notes }: { title: string; notes: Note[] }) {
  return (
    <View>
      <SectionLabel title={title} />
      <RowCard>
        {notes.map((note) => (
          <View key={note.title} accessible className="gap-0.5 px-4 py-3">
            <Text weight="medium">{note.title}</Text>
            <Text variant="secondary" color="textSecondary">
              {note.text}
            </Text>
          </View>
        ))}
      </RowCard>
    </View>
  );
}

function useContentNote(): Note {
  const timeZone = useAdapters().clock.getTimeZone();
  const today = useToday();
  const overview = useContentSection('overview');
  const lastCheck = useContentRefresh().entry;
  if (!overview) return { title: 'Not downloaded yet', text: 'Connect once to load campus data.' };

  const publishedDate = toZonedTime(Date.parse(overview.meta.publishedAt), timeZone).toFormat('MMMM d, yyyy');
  const checkText = lastCheck ? `\nLast checked ${formatPastTime(lastCheck.fetchedAtMs, today, timeZone)}.` : '';
  return { title: overview.campus.name, text: `Published ${publishedDate}.${checkText}` };
}

export function AboutScreen() {
  const contentNote = useContentNote();
  const version = Constants.expoConfig?.version;
  return (
    <Screen>
      <NavigationBar title="About" />
      <ScrollBody>
        <View className="items-center pt-2">
          <Image source={appIcon} alt="" aria-hidden style={ICON_STYLE} />
          <Text variant="title" className="mt-3">
            Campus Helper
          </Text>
          {version ? (
            <Text variant="secondary" color="textSecondary">
              Version {version}
            </Text>
          ) : null}
        </View>
        <NoteSection title="Campus data" notes={[contentNote]} />
        <NoteSection title="Privacy" notes={PRIVACY_NOTES} />
        <NoteSection title="Credits" notes={CREDITS} />
      </ScrollBody>
    </Screen>
  );
}
