export const browser = {
  previousPage: 'Previous page',
  openExternally: 'Open in your browser',
  openError: "Couldn't open a browser.",
  loadError: "Couldn't load this page",
  loadErrorHint: "Some sites open only in your phone's own browser.",
  offlineHint: "You're offline. Retry once you reconnect.",
  unsupportedUrl: 'Only web addresses open here',
};
