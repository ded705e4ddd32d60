import { useMemo } from 'react';
import { useSetting } from '../settings/use-settings';
import type { DietFilter } from './diet-filter';

export function useDietFilter(): DietFilter {
  const requiredDietTags = useSetting('requiredDietTags');
  const excludedAllergens = useSetting('excludedAllergens');
  return useMemo(() => ({ requiredDietTags, excludedAllergens }), [requiredDietTags, excludedAllergens]);
}
