import { z } from 'zod';
import { formatInteger } from '../../format/numbers';
import { parseAmount } from '../../format/parse-amount';

// The rules of the diary's forms. Each schema takes the fields' text and returns the values to store.

const MAX_NAME_LENGTH = 60;
/** Far above any real food. It keeps a mistyped value from overflowing the totals. */
const MAX_NUTRIENT_AMOUNT = 99_999;

function createRangeSchema(min: number, max: number) {
  const message = `Enter ${formatInteger(min)} to ${formatInteger(max)}`;
  return z.number('Enter a number').min(min, message).max(max, message);
}

function createRequiredField(amountSchema: z.ZodNumber, requiredMessage: string) {
  return z.string().trim().min(1, requiredMessage).transform(parseAmount).pipe(amountSchema);
}

/** An empty field gives null, which is an unknown amount and not 0. */
function createOptionalField(amountSchema: z.ZodNumber) {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : (parseAmount(text) ?? NaN)))
    .pipe(amountSchema.nullable());
}

const nutrientField = createOptionalField(
  z.number('Enter a number').min(0, 'Enter 0 or more').max(MAX_NUTRIENT_AMOUNT, 'That looks too high'),
);

export const customFoodFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Name required')
    .refine((name) => [...name].length <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`),
  calories: createRequiredField(createRangeSchema(0, 5000), 'Calories required'),
  proteinG: nutrientField,
  carbsG: nutrientField,
  fatG: nutrientField,
  sugarG: nutrientField,
  satFatG: nutrientField,
  sodiumMg: nutrientField,
});

export const calorieGoalSchema = createRangeSchema(800, 6000).int('Enter a whole number');
export const macronutrientGoalSchema = createRangeSchema(1, 1500).int('Enter a whole number');

export const goalFormSchema = z.object({
  calories: createRequiredField(calorieGoalSchema, 'Calorie goal required'),
  proteinG: createOptionalField(macronutrientGoalSchema),
  carbsG: createOptionalField(macronutrientGoalSchema),
  fatG: createOptionalField(macronutrientGoalSchema),
});

/** Returns a stored amount as a field's text. Two decimals at most, so that it parses back as it reads. */
export function formatFieldAmount(amount: number | null | undefined): string {
  return amount == null ? '' : String(Number(amount.toFixed(2)));
}
