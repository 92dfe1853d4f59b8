export const lookup = {
  servingLabel: 'serving',
  createFood: 'Create food with this barcode',
  failures: {
    miss: 'Product not found',
    timeout: 'Open Food Facts didn’t answer',
    unavailable: 'Online search unavailable',
    disabled: 'Online search unavailable',
  },
  scanner: {
    torch: 'Torch',
    type: 'Type the barcode',
    placeholder: 'Digits below the bars',
    submit: 'Continue',
    repeat: 'Scan this product again',
    scanAgain: 'Scan again',
    pending: 'Searching Open Food Facts…',
    notStored: '{{barcode}} isn’t in your foods yet. Add it once and it scans offline too.',
    lookupOff: '{{barcode}} isn’t in your foods yet, and online lookup is off in Settings.',
    incomplete: {
      title: 'Incomplete product',
      message: '“{{name}}” has no calories yet. Copy them from the label once.',
      action: 'Add calories',
    },
  },
  camera: {
    undetermined: {
      title: 'Scan with your camera',
      message: 'Tarebook needs the camera to read barcodes. It takes no photos.',
      action: 'Use camera',
    },
    denied: {
      title: 'Camera access is off',
      message: 'Tarebook needs the camera to read barcodes. Allow it, or type the digits below.',
      action: 'Allow camera',
    },
    unavailable: {
      title: 'Camera unavailable',
      message: 'Another app may be using it. You can type the digits below.',
      action: 'Restart camera',
    },
    openSettings: 'Open settings',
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
    showProductPage: 'View on Open Food Facts',
    credit: 'Data from Open Food Facts, licensed under the ODbL',
  },
  journalSearch: {
    placeholder: 'Search entries',
    latest: {
      title: 'Latest entries',
      emptyTitle: 'No entries yet',
      emptyMessage: 'Everything you log can be found here.',
      emptyAction: 'Back to the journal',
    },
    matches: {
      title: 'Matching entries',
      emptyTitle: 'No entry found',
      emptyMessage: 'Try another spelling or fewer words.',
      emptyAction: 'Show latest entries',
    },
  },
};
