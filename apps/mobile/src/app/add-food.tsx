import { usePortionParams } from '../components/use-portion-params';
import { FoodPickerScreen } from '../features/diary/picker/food-picker-screen';

export default function AddFoodRoute() {
  return <FoodPickerScreen choice={usePortionParams()} />;
}
