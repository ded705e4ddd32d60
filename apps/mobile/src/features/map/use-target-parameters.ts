import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import type { TargetParameters } from './waypoint';

// A link can leave a parameter empty or repeat it.
const idSchema = z.string().min(1).optional().catch(undefined);
const parametersSchema = z.object({ buildingId: idSchema, hallId: idSchema });

export function useTargetParameters(): TargetParameters {
  return parametersSchema.parse(useLocalSearchParams());
}
