export const lookup = {
  title: 'Scan barcode',
};
