import { View } from 'react-native';
import type { Goal } from '../../data/diary/goal-repository';
import { MACRONUTRIENTS, type Macronutrient } from '../../data/diary/macronutrients';
import { formatTotal, type Total } from '../../data/diary/totals';
import { formatInteger } from '../../format/numbers';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { describeTotal } from './entry-text';

interface ColumnProps {
  macronutrient: Macronutrient;
  total: Total | null;
  goalG: number | null;
}

function MacronutrientColumn({ macronutrient: { label, color }, total, goalG }: ColumnProps) {
  const colors = useColors();
  const amountText = total ? `${describeTotal(total)} grams` : 'not listed';
  const goalText = goalG === null ? '' : ` of ${goalG}`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${amountText}${goalText}`}
      className="min-w-[30%] grow gap-0.5"
    >
      <View className="flex-row items-center gap-1.5">
        <View className="size-2 rounded-full" style={{ backgroundColor: colors[color] }} />
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
      </View>
      {total ? (
        <Text variant="title">{formatTotal(total)} g</Text>
      ) : (
        <Text color="textSecondary" className="py-0.5">
          Not listed
        </Text>
      )}
      {goalG !== null && (
        <View className="gap-1 pt-0.5">
          <ProgressBar fraction={(total?.amount ?? 0) / goalG} label={`${label} goal`} color={color} height={4} />
          <Text variant="caption" color="textSecondary">
            of {formatInteger(goalG)} g
          </Text>
        </View>
      )}
    </View>
  );
}

interface MacronutrientColumnsProps {
  /** Returns null for an amount that nothing lists. */
  getTotal: (key: Macronutrient['key']) => Total | null;
  goal?: Goal;
}

export function MacronutrientColumns({ getTotal, goal }: MacronutrientColumnsProps) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {MACRONUTRIENTS.map((macronutrient) => (
        <MacronutrientColumn
          key={macronutrient.key}
          macronutrient={macronutrient}
          total={getTotal(macronutrient.key)}
          goalG={goal?.[macronutrient.key] ?? null}
        />
      ))}
    </View>
  );
}
