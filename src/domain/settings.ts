import type { Settings } from './types';

export const INITIAL_SETTINGS: Settings = {
  unitSystem: 'metric',
  heightCm: null,
  goalWeightKg: null,
  theme: 'system',
  language: 'system',
  onlineLookup: true,
};
