import { NotFoundScreen } from '../../components/not-found-screen';
import { useHallFood } from '../../data/content/use-content';
import { HallDetail } from './hall/hall-detail';
import { useHallState } from './hours/use-hall-states';
import { PendingScreen } from './pending-screen';

export function HallScreen({ hallId }: { hallId: string }) {
  const hallState = useHallState(hallId);
  const food = useHallFood(hallId);
  if (hallState === 'not-found') {
    return <NotFoundScreen title="This hall is no longer listed" message="It may have closed or changed its name." />;
  }
  if (!hallState || !food) return <PendingScreen isContentMissing={hallState === null || food === null} />;
  return <HallDetail key={hallId} hallState={hallState} food={food} />;
}
