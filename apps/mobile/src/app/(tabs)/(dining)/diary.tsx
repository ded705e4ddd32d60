import { usePortionParams } from '../../../components/use-portion-params';
import { DiaryScreen } from '../../../features/diary/day/diary-screen';

export default function DiaryRoute() {
  const { date } = usePortionParams();
  return <DiaryScreen key={date} initialDate={date} />;
}
