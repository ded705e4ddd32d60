import { revalidateLogic, useStore } from '@tanstack/react-form';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppForm, useFieldFocus } from '../../../components/app-form';
import { EntryControls } from '../../../components/entry-controls';
import { useDiscardGuard } from '../../../components/use-discard-guard';
import type { FoodSnapshot } from '../../../data/diary/entry';
import { customFoodFormSchema, formatFieldAmount } from '../../../data/diary/form-schemas';
import { isSameChoice, type PortionChoice } from '../../../data/diary/portion-choice';
import { Button } from '../../../ui/button';
import { NavigationBar } from '../../../ui/headers';
import { Notice } from '../../../ui/notice';
import { Screen, ScrollBody } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { ItemAllergenFlag } from '../item-allergen-flag';
import { formatFoodFields, getScaleFactor, OPTIONAL_FIELDS } from './food-fields';

const FIELD_NAMES = customFoodFormSchema.keyof().options;

interface CustomFoodFormProps {
  title: string;
  submitLabel: string;
  initialFood: Partial<FoodSnapshot>;
  initialChoice: PortionChoice;
  /** Resolves to whether the food was saved. The screen then closes. */
  onSave: (food: FoodSnapshot, choice: PortionChoice) => Promise<boolean>;
  renderTrailing?: (closeScreen: () => void) => ReactNode;
}

/** The screen that creates or edits an entry of a custom food. */
export function CustomFoodForm(props: CustomFoodFormProps) {
  const { title, submitLabel, initialFood, initialChoice, onSave, renderTrailing } = props;
  const { copiedItemId = null, servingText = null } = initialFood;
  const [choice, setChoice] = useState(initialChoice);
  const { getFocusProps, focusInvalidField } = useFieldFocus(FIELD_NAMES);
  const form = useAppForm({
    defaultValues: formatFoodFields(initialFood),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: customFoodFormSchema },
    onSubmitInvalid: focusInvalidField,
    async onSubmit({ value }) {
      const source = { itemId: null, copiedItemId, hallName: null, servingText };
      if (await onSave({ ...source, ...customFoodFormSchema.parse(value) }, choice)) closeScreen();
    },
  });
  const hasTypedChanges = useStore(form.store, (state) => !state.isDefaultValue);
  const closeScreen: () => void = useDiscardGuard(hasTypedChanges || !isSameChoice(choice, initialChoice));
  const scaleFactor = useStore(form.store, (state) => getScaleFactor(initialFood, state.values));

  function scaleNutrients(factor: number): void {
    for (const { key } of OPTIONAL_FIELDS) {
      const amount = initialFood[key];
      if (amount) form.setFieldValue(key, formatFieldAmount(amount * factor));
    }
  }

  return (
    <Screen footer={<Button label={submitLabel} onPress={() => void form.handleSubmit()} />}>
      <NavigationBar title={title} trailing={renderTrailing?.(closeScreen)} />
      <ScrollBody>
        <form.AppField name="name">
          {(field) => <field.TextField label="Name" autoFocus={!initialFood.name} {...getFocusProps('name')} />}
        </form.AppField>
        <ItemAllergenFlag itemId={copiedItemId} />
        <form.AppField name="calories">
          {(field) => <field.AmountField label="Calories per serving" unit="kcal" {...getFocusProps('calories')} />}
        </form.AppField>
        {scaleFactor !== null && (
          <Notice icon={Scale} action={{ label: 'Scale', onPress: () => scaleNutrients(scaleFactor) }}>
            Scale the other nutrients to match?
          </Notice>
        )}
        <View className="pt-1">
          <EntryControls choice={choice} onChange={setChoice} />
        </View>
        <Text role="heading" weight="semibold" className="pt-3">
          Optional, per serving
        </Text>
        <View className="flex-row flex-wrap gap-3">
          {OPTIONAL_FIELDS.map(({ key, label, unit }) => (
            <form.AppField key={key} name={key}>
              {(field) => (
                <field.AmountField label={label} unit={unit} className="grow basis-2/5" {...getFocusProps(key)} />
              )}
            </form.AppField>
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}
