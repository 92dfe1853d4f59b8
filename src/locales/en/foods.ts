export const foods = {
  title: 'Foods',
  create: 'Create',
  search: 'Search foods',
  source: 'Source',
  groups: { all: 'All', own: 'Own', recipes: 'Recipes', online: 'Online', builtin: 'Common' },
  sections: { stored: 'Your foods', builtin: 'Common foods' },
  deleted: '{{name}} deleted',
  empty: {
noMatch: {
title: 'No food found', message: 'Check the spelling, or create it yourself.', action: 'Create food' },
noMatchInGroup: {
title: 'No match with this filter', message: 'It may be listed under another one.', action: 'Search all foods' },
own: {
title: 'No foods of your own yet', message: 'Copy a label once and log it any time.', action: 'Create food' },
recipes: {
title: 'No recipes yet', message: 'Combine ingredients once and log them by the portion.', action: 'Create recipe' },
online: {
title: 'No online foods yet', message: 'Products you use from Open Food Facts stay here, even offline.', action: 'Scan a product' },
},
  category: 'Category',
  categories: {
    all: 'All categories',
    fruit: 'Fruit',
    vegetables: 'Vegetables',
    legumes: 'Beans, lentils and soy',
    nuts: 'Nuts and seeds',
    grains: 'Cereals, rice and pasta',
    bread: 'Bread',
    cakes: 'Cakes and cookies',
    eggs: 'Eggs',
    dairy: 'Milk, yogurt and cream',
    cheese: 'Cheese',
    meat: 'Meat and poultry',
    sausages: 'Sausages and ham',
    fish: 'Fish and seafood',
    fats: 'Butter and oils',
    sauces: 'Sauces and dressings',
    spices: 'Herbs and spices',
    sweets: 'Sweets and desserts',
    snacks: 'Snacks',
    soups: 'Soups',
    dishes: 'Dishes and salads',
    fastFood: 'Fast food',
    drinks: 'Cold drinks',
    hotDrinks: 'Hot drinks',
    alcohol: 'Alcoholic drinks',
  },
};
