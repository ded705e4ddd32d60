import type { NutrientKey } from '@campus-helper/core/nutrition/nutrients';
import Papa from 'papaparse';
import type { DiaryEntry } from './entry';
import { MEAL_LABELS } from './meals';

/** Without it, Excel decodes the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a cell that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const NUTRIENT_COLUMNS: { key: NutrientKey; heading: string }[] = [
  { key: 'calories', heading: 'Calories (kcal)' },
  { key: 'proteinG', heading: 'Protein (g)' },
  { key: 'carbsG', heading: 'Carbohydrate (g)' },
  { key: 'sugarG', heading: 'Sugar (g)' },
  { key: 'fatG', heading: 'Fat (g)' },
  { key: 'satFatG', heading: 'Saturated fat (g)' },
  { key: 'sodiumMg', heading: 'Sodium (mg)' },
];

const HEADINGS = [
  ...['Date', 'Meal', 'Food', 'Dining hall', 'Serving size', 'Servings'],
  ...NUTRIENT_COLUMNS.map((column) => column.heading),
];

function buildRow(entry: DiaryEntry): (string | number | null)[] {
  const amounts = NUTRIENT_COLUMNS.map(({ key }) => {
    const amount = entry[key];
    return amount === null ? null : Math.round(amount * entry.servings * 1000) / 1000;
  });
  return [
    entry.date,
    MEAL_LABELS[entry.meal],
    entry.name,
    entry.hallName,
    entry.servingText,
    entry.servings,
    ...amounts,
  ];
}

/** One row an entry. An amount covers all of the entry's servings, and an unknown amount is an empty cell. */
export function formatCsv(entries: DiaryEntry[]): string {
  return BYTE_ORDER_MARK + Papa.unparse([HEADINGS, ...entries.map(buildRow)], { escapeFormulae: FORMULA_PATTERN });
}
