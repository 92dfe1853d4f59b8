export const foods = {
  title: 'Foods',
};
