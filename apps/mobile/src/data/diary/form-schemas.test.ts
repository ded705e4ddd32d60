import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { z } from 'zod';
import { customFoodFormSchema, formatFieldAmount, goalFormSchema } from './form-schemas';

const foodFields = customFoodFormSchema.shape;
const goalFields = goalFormSchema.shape;

function getError(field: z.ZodType, text: string): string | undefined {
  return field.safeParse(text).error?.issues[0]?.message;
}

describe('custom food', () => {
  test.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['.5', 0.5],
    ['0,250', 0.25],
    ['1,200.5', 1200.5],
    [' 12 ', 12],
    ['0', 0],
    ['', null],
  ])('reads the fat "%s" as %s', (text, expectedAmount) => {
    expect(foodFields.fatG.parse(text)).toBe(expectedAmount);
  });

  test.each([
    ['1,200', 1200],
    ['0', 0],
    ['5000', 5000],
  ])('reads the calories "%s" as %s', (text, expectedAmount) => {
    expect(foodFields.calories.parse(text)).toBe(expectedAmount);
  });

  test.each([
    ['', 'Calories required'],
    ['12abc', 'Enter a number'],
    ['1e3', 'Enter a number'],
    ['0x10', 'Enter a number'],
    ['1,2,3', 'Enter a number'],
    ['-1', 'Enter 0 to 5,000'],
    ['5001', 'Enter 0 to 5,000'],
  ])('rejects the calories "%s" with "%s"', (text, expectedError) => {
    expect(getError(foodFields.calories, text)).toBe(expectedError);
  });

  test('rejects a negative macronutrient', () => {
    expect(getError(foodFields.proteinG, '-2')).toBe('Enter 0 or more');
  });

  test('rejects a name of spaces', () => {
    expect(getError(foodFields.name, '   ')).toBe('Name required');
  });

  test('rejects a name of 61 characters', () => {
    expect(getError(foodFields.name, 'a'.repeat(61))).toBe('Use 60 characters or fewer');
  });

  test('counts an emoji in a name as one character', () => {
    expect(getError(foodFields.name, '🍕'.repeat(60))).toBeUndefined();
  });
});

describe('goals', () => {
  test.each(['800', '6,000'])('accepts the calorie goal "%s"', (text) => {
    expect(getError(goalFields.calories, text)).toBeUndefined();
  });

  test.each([
    ['799', 'Enter 800 to 6,000'],
    ['6001', 'Enter 800 to 6,000'],
    ['2000.5', 'Enter a whole number'],
  ])('rejects the calorie goal "%s" with "%s"', (text, expectedError) => {
    expect(getError(goalFields.calories, text)).toBe(expectedError);
  });
});

describe('number fields', () => {
  const numberLikeText = fc.string({ unit: fc.constantFrom(...'0123456789.,- e'), maxLength: 8 });
  const anyText = fc.oneof(numberLikeText, fc.string({ unit: 'binary' }), fc.constant('9'.repeat(400)));

  test.each([
    ['calories', foodFields.calories],
    ['nutrient', foodFields.fatG],
    ['calorie goal', goalFields.calories],
    ['macronutrient goal', goalFields.fatG],
  ])('any text in the %s field gives an amount in range or a message of ours', (_name, field) => {
    fc.assert(
      fc.property(anyText, (text) => {
        const { data, error } = field.safeParse(text);
        if (error) expect(error.issues[0]?.message).toMatch(/^Enter |required$|too high$/);
        else expect(data ?? 0).toSatisfy((amount: number) => amount >= 0 && amount < 100_000);
      }),
      { numRuns: 1000 },
    );
  });

  test('a stored amount reads back from its field', () => {
    fc.assert(
      fc.property(fc.nat(9_999_900), (hundredths) => {
        expect(foodFields.fatG.parse(formatFieldAmount(hundredths / 100))).toBe(hundredths / 100);
      }),
    );
  });
});
