/** In display order. Each keeps its color on every screen. */
export const MACRONUTRIENTS = [
  { key: 'proteinG', label: 'Protein', color: 'protein' },
  { key: 'carbsG', label: 'Carbs', color: 'carbs' },
  { key: 'fatG', label: 'Fat', color: 'fat' },
] as const;

export type Macronutrient = (typeof MACRONUTRIENTS)[number];
