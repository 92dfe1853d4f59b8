export const weight = {
  title: 'Weight',
  add: 'Add weight',
  edit: 'Edit weight',
  saved: 'Weight saved',
  deleted: 'Weight deleted',
  replace: {
    title: 'Replace weight?',
    message: '{{date}} already has {{existingWeight}}. Replace it with {{newWeight}}?',
    confirm: 'Replace',
  },
  goal: {
    title: 'Goal weight',
    explanation: 'A goal is optional. While your trend moves toward it, you see an estimated date.',
    saved: 'Goal saved',
    deleted: 'Goal deleted',
  },
};
