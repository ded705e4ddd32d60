import { useScrollToTop } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { ContentPlaceholder } from '../../components/content-placeholder';
import { useContentSection } from '../../data/content/use-content';
import { useContentRefresh } from '../../data/content/use-content-refresh';
import { EmptyState } from '../../ui/empty-state';
import { useScrollProps } from '../../ui/screen';
import { usePullToRefresh } from '../../ui/use-pull-to-refresh';
import { ContactGroupCard } from './contact-group-card';
import { DEFAULT_EMERGENCY_GROUP, groupContacts } from './contact-groups';

export function ContactList() {
  const contacts = useContentSection('contacts');
  const { refresh, isDownloading } = useContentRefresh();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const hasNoContacts = contacts === null || contacts?.length === 0;
  const groups = hasNoContacts ? [DEFAULT_EMERGENCY_GROUP] : groupContacts(contacts ?? []);

  return (
    <ScrollView ref={scrollRef} refreshControl={usePullToRefresh(refresh)} {...useScrollProps()}>
      {groups.map((group) => (
        <ContactGroupCard key={group.title} group={group} />
      ))}
      {contacts === null && (
        <View className="pt-4">
          <ContentPlaceholder />
        </View>
      )}
      {contacts?.length === 0 && (
        <EmptyState
          icon={BookUser}
          title="No campus contacts yet"
          message="They will show up here once your campus publishes them."
          action={{ label: 'Check again', onPress: () => void refresh(), isBusy: isDownloading }}
        />
      )}
    </ScrollView>
  );
}
