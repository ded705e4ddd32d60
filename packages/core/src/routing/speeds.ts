export const WALK_SPEED_M_PER_S = 1.35;
export const BIKE_SPEED_M_PER_S = 4.5;
