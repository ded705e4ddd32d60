import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStores } from '../stores';
import { useToday } from '../use-clock';
import { readFoodHistory } from './history-repository';
import type { Meal } from './meals';

/** Reads when the screen gains focus and not after each write, so that logging a food never moves its row. */
export function useFoodHistory(meal: Meal) {
  const { userDatabase } = useStores();
  const today = useToday();
  const { data, error, refetch } = useQuery({
    queryKey: ['food-history', meal, today],
    queryFn: () => readFoodHistory(userDatabase, meal, today),
    gcTime: 0,
  });
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return { data, error, refetch };
}
