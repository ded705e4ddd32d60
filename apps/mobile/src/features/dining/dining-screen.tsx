import { ContentPlaceholder } from '../../components/content-placeholder';
import { Screen, ScrollBody } from '../../ui/screen';
import { useHallStates } from './hours/use-hall-states';
import { DiaryButton } from './list/diary-button';
import { DiningTitle } from './list/dining-header';
import { DiningList } from './list/dining-list';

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
              <DiaryButton />
              <ContentPlaceholder />
            </>
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
