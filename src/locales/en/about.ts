export const about = {
  title: 'About Tarebook',
  name: 'Tarebook',
  version: 'Version {{version}}',
  tagline: 'A private food, calorie and weight journal.',
  privacy: {
    title: 'Privacy',
    storage: {
      title: 'Your journal stays on this phone',
      text: 'Tarebook uploads none of it. You decide where an export goes. An iPhone’s own backup includes it unless you exclude Tarebook.',
    },
    tracking: {
      title: 'No account, no ads, no analytics',
      text: 'There is no Tarebook server.',
    },
    lookup: {
      title: 'Online lookup is optional',
      text: 'When you scan or search online, the barcode or search text goes to Open Food Facts. Like any website, it sees your IP address.',
    },
  },
  license: {
    title: 'License',
    name: 'MIT License',
    text: '© 2027 The Tarebook contributors. Free and open source: you may use, change and share it. It comes without warranty and gives no medical advice.',
  },
  credits: {
    title: 'Credits',
    openFoodFacts:
      'Product data by its contributors, under the Open Database License (ODbL) and the Database Contents License (DbCL).',
    usda: 'Built-in foods, from the National Nutrient Database for Standard Reference, Release 24. Public domain.',
    inter: 'Typeface by the Inter Project Authors. SIL Open Font License 1.1.',
    ionicons: 'Icons by Ionic. MIT License.',
  },
  linkFailed: 'Couldn’t open {{url}}',
};
