import { revalidateLogic, useStore } from '@tanstack/react-form';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Keyboard, View } from 'react-native';
import { useAppForm, useFieldFocus } from '../../components/app-form';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { formatFieldAmount, goalFormSchema } from '../../data/diary/form-schemas';
import { findGoal, readGoals, writeGoal, type Goal } from '../../data/diary/goal-repository';
import { MACRONUTRIENTS } from '../../data/diary/macronutrients';
import { useDiaryQuery, useDiaryWrite } from '../../data/diary/use-diary';
import { getStorageMessage } from '../../data/storage-message';
import { useToday } from '../../data/use-clock';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { playHaptic } from '../../ui/haptics';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useToasts } from '../../ui/toast-store';

const FIELD_NAMES = goalFormSchema.keyof().options;

function formatGoalFields({ calories, proteinG, carbsG, fatG }: Goal) {
  return {
    calories: formatFieldAmount(calories),
    proteinG: formatFieldAmount(proteinG),
    carbsG: formatFieldAmount(carbsG),
    fatG: formatFieldAmount(fatG),
  };
}

function GoalForm({ goal, today }: { goal: Goal; today: string }) {
  const { showToast } = useToasts();
  const saveGoal = useDiaryWrite(writeGoal);
  const { getFocusProps, focusInvalidField } = useFieldFocus(FIELD_NAMES);
  const form = useAppForm({
    defaultValues: formatGoalFields(goal),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: goalFormSchema },
    onSubmitInvalid: focusInvalidField,
    async onSubmit({ value, formApi }) {
      const newGoal = goalFormSchema.parse(value);
      if (!(await saveGoal({ ...newGoal, startDate: today }))) return;
      formApi.reset(formatGoalFields(newGoal));
      Keyboard.dismiss();
      playHaptic('success');
      showToast({ message: 'Goals saved' });
    },
  });
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);
  useDiscardGuard(hasChanges);

  return (
    <Card className="gap-3 p-4">
      <form.AppField name="calories">
        {(field) => <field.AmountField label="Calorie goal" unit="kcal" {...getFocusProps('calories')} />}
      </form.AppField>
      <View className="flex-row flex-wrap gap-2">
        {MACRONUTRIENTS.map(({ key, label }) => (
          <form.AppField key={key} name={key}>
            {(field) => (
              <field.AmountField
                label={label}
                unit="g"
                placeholder="–"
                className="grow basis-24"
                {...getFocusProps(key)}
              />
            )}
          </form.AppField>
        ))}
      </View>
      {hasChanges && <Button label="Save goals" onPress={() => void form.handleSubmit()} />}
      <Text variant="secondary" color="textSecondary">
        Protein, carbs and fat are optional. A change applies from today; earlier days keep their goals.
      </Text>
    </Card>
  );
}

export function GoalCard() {
  const today = useToday();
  const { data: goals, error } = useDiaryQuery(['goals'], readGoals);
  if (goals) return <GoalForm goal={findGoal(goals, today)} today={today} />;
  if (!error) return null;
  return (
    <Notice icon={TriangleAlert} tone="danger">
      {getStorageMessage(error)}
    </Notice>
  );
}
