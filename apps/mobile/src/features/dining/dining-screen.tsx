import { ContentPlaceholder } from '../../components/content-placeholder';
import { useContentSection } from '../../data/content/use-content';
import { useToday } from '../../data/use-clock';
import { formatDate } from '../../format/dates';
import { RowCard } from '../../ui/card';
import { LargeTitle } from '../../ui/headers';
import { Screen, ScrollBody } from '../../ui/screen';
import { Text } from '../../ui/text';

export function DiningScreen() {
  const overview = useContentSection('overview');
  const today = useToday();
  return (
    <Screen>
      <ScrollBody>
        <LargeTitle title="Dining" overline={formatDate(today, 'EEEE, MMM d')} />
        {overview === null && <ContentPlaceholder />}
        {overview && (
          <RowCard>
            {overview.halls.map((hall) => (
              <Text key={hall.id} className="p-4">
                {hall.name}
              </Text>
            ))}
          </RowCard>
        )}
      </ScrollBody>
    </Screen>
  );
}
