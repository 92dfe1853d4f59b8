export const csv = {
  title: 'Spreadsheet',
};
