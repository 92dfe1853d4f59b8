export const RECORD_ICONS = {
  backup: 'archive-outline',
  entries: 'book-outline',
  foods: 'nutrition-outline',
  weights: 'scale-outline',
} as const;
