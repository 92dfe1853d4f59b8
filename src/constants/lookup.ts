export const OPEN_FOOD_FACTS_WEBSITE = 'https://world.openfoodfacts.org';

export const LOOKUP_FAILURE_ICONS = {
  miss: 'help-outline',
  timeout: 'time-outline',
  unavailable: 'cloud-offline-outline',
  disabled: 'cloud-offline-outline',
} as const;
