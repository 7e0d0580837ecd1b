export const saved = {
  title: 'Saved kindergartens',
  empty: 'Nothing saved yet',
  emptyDescription:
    "Tap the heart on a kindergarten's page to keep it here. Save as many as you like.",
  remove: 'Remove {{name}} from saved',
  restore: 'Save {{name}} again',
  gone: 'No longer in the official data',
};
