import { ContentPlaceholder } from '../../components/content-placeholder';
import { Screen, ScrollBody } from '../../ui/screen';
import { useHallStates } from './hours/use-hall-states';
import { DiaryButton } from './list/diary-button';
import { DiningTitle } from './list/dining-header';
import { DiningList } from './list/dining-list';
import { StorageNotice } from './list/dining-notices';

export function DiningScreen() {
  const hallStates = useHallStates();
  return (
    <Screen>
      {hallStates ? (
        <DiningList hallStates={hallStates} />
      ) : (
        <ScrollBody>
          <DiningTitle />
          {hallStates === null && (
            <>
              <StorageNotice />
              <DiaryButton />
              <ContentPlaceholder />
            </>
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
