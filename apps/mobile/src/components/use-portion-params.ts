import { useLocalSearchParams } from 'expo-router';
import { parsePortionParams, type PortionChoice } from '../data/diary/portion-choice';

/** Returns the route's valid `date` and `meal` parameters. */
export function usePortionParams(): PortionChoice {
  return parsePortionParams(useLocalSearchParams());
}
