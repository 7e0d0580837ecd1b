export const reviews = {
  title: 'Reviews',
  note: 'Gathered automatically from blogs and cafés, newest first.',
  unsupported: "Reviews aren't available for this region yet.",
  empty: 'No parent reviews found yet.',
  loadError: "Couldn't load reviews.",
  offline: 'Reviews will load when you reconnect.',
  showMore: 'Show {{value}} more',
  searchPortal: 'Search for reviews on Naver',
  dateUnknown: 'date unknown',
  sourceTypes: {blog: 'Blog', cafe: 'Café'},
  credits: {naver: 'Naver search', daum: 'Daum search'},
  badgeGuide: 'What the badges mean',
  badgeGuideNote: 'Fixed rules choose the reviews and their badges. Nobody can pay to be listed.',
  badges: {
    recent: {label: 'Recent', explanation: 'Posted within the last {{days}} days.'},
    lowAd: {
      label: 'Low likelihood of being advertising',
      explanation:
        'No sign of advertising was found in the title or snippet. The full post may still be sponsored, so check it.',
    },
    needsCheck: {
      label: 'Needs checking',
      explanation:
        "The post shows signs of advertising, or its snippet doesn't have this kindergarten's exact name.",
    },
  },
};
