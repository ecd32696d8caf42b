export const saved = {
  offlineMessage: 'Your saved sites still work.',
  empty: {
    title: 'No saved sites yet',
    message:
      'Tap Save on a site to keep its hours and address here, even with no internet.',
  },
  remove: 'Remove',
  removeNamed: 'Remove {{name}}',
  removed: 'Removed {{name}}',
  undo: 'Undo',
};
