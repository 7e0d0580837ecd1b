export const search = {
  addressField: 'Address: {{label}}',
  nearMe: 'Near you',
  radius: 'Search radius',
  view: {list: 'List', map: 'Map'},
  searching: 'Searching…',
  resultCount: '{{value}} within {{radiusKm}} km',
  previousResults: {
    gps: 'Previous results, near you',
    address: 'Previous results, near {{label}}',
  },
  widened: 'Nothing within {{radiusKm}} km, showing {{effectiveRadiusKm}} km',
  start: {
    title: 'Where should we look?',
    description: 'Search around where you are, or an address you are moving to.',
    recent: 'Near {{label}}',
  },
  empty: {
    title: 'No kindergartens within 5 km. Try removing filters.',
    resetFilters: 'Reset filters',
    noFilters: 'No filters are set. Try another address.',
    nearest: 'Nearest beyond 5 km',
  },
  sort: {
    title: 'Sort',
    button: 'Sort: {{order}}',
    fewChildren: 'only {{value}} enrolled',
    order: {
      distance: 'Distance',
      openPlaces: 'Open places',
      areaPerChild: 'Area per child',
      childrenPerTeacher: 'Children per teacher',
      closeTime: 'Closing time',
    },
  },
  map: {
    centre: 'Search centre',
    fitCircle: 'Show the whole search area',
    pin: {open: '{{value}} open', full: 'full', classSize: '{{value}} places'},
    clusterSize: '{{value}}',
    cluster: '{{value}} kindergartens, zoom in',
    sharedPoint: '{{value}} kindergartens here',
    unavailable: {
      title: "The map isn't available in this version",
      description: 'The list has the same kindergartens, each with its distance.',
      showList: 'Show the list',
    },
  },
};
