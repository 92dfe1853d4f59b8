export const weight = {
  title: 'Weight',
};
