export const location = {
  useMyLocation: 'Use my location',
  enterAddress: 'Enter address',
  currentLocation: 'Current location',
  locating: 'Finding your location…',
  approximate: 'Your location is approximate. Enter an address for exact distances.',
  failed: "Couldn't find your location. Try again or enter an address.",
  openSettings: 'Open settings',
  settingsError: "Couldn't open settings. Open them from your home screen.",
  prompt: {
    denied: {
      title: 'Location permission is needed',
      description: 'Allow location to search around you. Searching by address works without it.',
    },
    blocked: {
      title: 'Location is blocked for Naranhi',
      description:
        "Allow location for Naranhi in your phone's settings. Searching by address works without it.",
    },
    disabled: {
      title: 'Location is switched off',
      description:
        "Switch on location in your phone's settings. Searching by address works without it.",
    },
  },
};
