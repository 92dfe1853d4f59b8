export const addEntry = {
  method: 'How to add',
  tabs: { search: 'Search', quick: 'Quick entry' },
  searchPlaceholder: 'Search foods',
  yourFoods: 'Your foods',
  noMatch: 'No food found',
  noMatchMessage: 'Create it once and it is here every time.',
  createFood: 'Create food',
};
