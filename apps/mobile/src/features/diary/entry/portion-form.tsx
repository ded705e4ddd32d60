import type { NutrientKey } from '@campus-helper/core/nutrition/nutrients';
import { router } from 'expo-router';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDiscardGuard } from '../../../components/use-discard-guard';
import { useEntryControls } from '../../../components/use-entry-controls';
import type { DiaryEntry } from '../../../data/diary/entry';
import { isSameChoice, type PortionChoice } from '../../../data/diary/portion-choice';
import { formatTotal, sumNutrient } from '../../../data/diary/totals';
import { formatCount } from '../../../format/numbers';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { NavigationBar } from '../../../ui/headers';
import { ListRow } from '../../../ui/list-row';
import { Screen, ScrollBody } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { formatMinorNutrients, formatSource } from '../entry-text';
import { MacronutrientColumns } from '../macronutrient-columns';

function EntryNutrition({ entry }: { entry: DiaryEntry }) {
  const getTotal = (key: NutrientKey) => (entry[key] === null ? null : sumNutrient([entry], key));
  const calories = getTotal('calories');
  return (
    <Card className="gap-3 p-4">
      {calories ? (
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="display">{formatTotal(calories)}</Text>
          <Text color="textSecondary">kcal in {formatCount(entry.servings, 'serving')}</Text>
        </View>
      ) : (
        <Text variant="title">Calories not listed</Text>
      )}
      <MacronutrientColumns getTotal={getTotal} />
      <View className="border-t border-border pt-3">
        <Text variant="caption" color="textSecondary">
          {formatMinorNutrients(getTotal)}
        </Text>
      </View>
    </Card>
  );
}

interface PortionFormProps {
  entry: DiaryEntry;
  initialChoice: PortionChoice;
  /** Resolves to whether the change was saved. The screen then closes. */
  onSave: (choice: PortionChoice) => Promise<boolean>;
  renderTrailing: (closeScreen: () => void) => ReactNode;
}

/** The screen that edits an entry of a menu item, whose snapshot is read-only. */
export function PortionForm({ entry, initialChoice, onSave, renderTrailing }: PortionFormProps) {
  const [choice, setChoice] = useState(initialChoice);
  const { footerControls, bodyControls } = useEntryControls(choice, setChoice);
  const closeScreen = useDiscardGuard(!isSameChoice(choice, initialChoice));

  async function saveChanges(): Promise<void> {
    if (await onSave(choice)) closeScreen();
  }

  return (
    <Screen
      footer={
        <>
          {footerControls}
          <Button label="Save changes" onPress={() => void saveChanges()} />
        </>
      }
    >
      <NavigationBar title="Edit entry" trailing={renderTrailing(closeScreen)} />
      <ScrollBody>
        <View>
          <Text variant="headline" role="heading">
            {entry.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {formatSource(entry)}
            {entry.servingText && ` · A serving is ${entry.servingText}`}
          </Text>
        </View>
        {bodyControls}
        <EntryNutrition entry={{ ...entry, ...choice }} />
        <Card>
          <ListRow
            icon={Utensils}
            title="Allergens and details"
            onPress={() => router.navigate({ pathname: '/items/[itemId]', params: { itemId: entry.itemId } })}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
