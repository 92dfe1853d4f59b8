export const lookup = {
  servingLabel: 'serving',
  createFood: 'Create food with this barcode',
  failures: {
    miss: 'Product not found',
    timeout: 'Open Food Facts didn’t answer',
    unavailable: 'Online search unavailable',
    disabled: 'Online search unavailable',
  },
  online: {
    title: 'Online results',
    submit: 'Search online for “{{query}}”',
    hints: {
      timeout: 'The connection may be slow.',
      unavailable: 'Check your connection or try again later.',
      disabled: 'Online lookup is off in Settings.',
    },
    noHits: 'No products found online',
    noHitsHint: 'Try fewer words, or scan the barcode.',
    showMore: 'Show more results',
    productMenu: 'Options for {{name}}',
    useAsTemplate: 'Use as template',
    showProductPage: 'View on Open Food Facts',
    credit: 'Data from Open Food Facts, licensed under the ODbL',
  },
};
