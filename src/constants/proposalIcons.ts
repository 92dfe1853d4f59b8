export const SEX_ICONS = { female: 'female', male: 'male', unspecified: 'person-outline' } as const;

export const ACTIVITY_ICONS = {
  sedentary: 'laptop-outline',
  light: 'walk-outline',
  moderate: 'bicycle-outline',
  high: 'barbell-outline',
  extreme: 'flash-outline',
} as const;

export const WEIGHT_GOAL_ICONS = {
  lose: 'trending-down',
  maintain: 'remove',
  gain: 'trending-up',
} as const;

export const PACE_ICONS = {
  slow: 'leaf-outline',
  medium: 'footsteps-outline',
  fast: 'speedometer-outline',
} as const;
