import { usePortionParams } from '../components/use-portion-params';
import { CopyMealScreen } from '../features/diary/picker/copy-meal-screen';

export default function CopyMealRoute() {
  return <CopyMealScreen choice={usePortionParams()} />;
}
