export const addEntry = {
  method: 'How to add',
  tabs: { search: 'Search', recent: 'Recent', scan: 'Scan', quick: 'Quick entry' },
  addFood: 'Add {{name}}',
  addFoodAgain: 'Add {{name}} again',
  actions: {
    star: 'Add to favorites',
    unstar: 'Remove from favorites',
    useAsTemplate: 'Use as template',
  },
  searchPlaceholder: 'Search foods',
  yourFoods: 'Your foods',
  noMatch: 'No food found',
  noMatchMessage: 'Create it once and it is here every time.',
  createFood: 'Create food',
};
