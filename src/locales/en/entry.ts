export const entry = {
  quickEntry: 'Quick entry',
  label: 'Label (optional)',
  labelPlaceholder: 'e.g. Pizza with friends',
  servingSize: 'Serving size',
  quantity: 'Quantity',
  baseUnits: {
    metric: { g: 'Grams', ml: 'Milliliters' },
    imperial: { g: 'Ounces', ml: 'Fluid ounces' },
  },
  sources: { own: 'My food', online: 'Open Food Facts', builtin: 'Common food' },
  kcalPerAmount: '{{kcal}} per {{amount}}',
  incomplete: 'Incomplete',
  editTitle: 'Edit entry',
  scaledFromSnapshot: 'Based on the values you logged',
  favorite: 'Favorite',
  largeEntry: {
    title: 'Log {{kcal}}?',
    message: 'Check the amount and its unit before you save.',
    confirm: 'Log it',
    cancel: 'Change amount',
  },
};
