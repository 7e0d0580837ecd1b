export const address = {
  title: 'Enter address',
  field: 'Address or kindergarten name',
  clearText: 'Clear text',
  recent: 'Recent addresses',
  deleteRecent: 'Delete {{label}}',
  addresses: 'Addresses',
  kindergartens: 'Kindergartens',
  loadError: "Couldn't load suggestions.",
  noMatch: 'Nothing matches “{{query}}”',
  noMatchDescription: 'Check the spelling, or try just the road or neighbourhood.',
  examples: {
    title: 'You can search by',
    road: {kind: 'Road address', example: '세종대로 110'},
    area: {kind: 'Neighbourhood or station', example: '역삼동, 판교역'},
    name: {kind: 'Kindergarten name or initials', example: '도담유치원, ㄷㄷㅇㅊㅇ'},
  },
};
