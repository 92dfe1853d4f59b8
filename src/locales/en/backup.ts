export const backup = {
  title: 'Your data',
  onlineLookup: 'Online lookup',
};
