export const map = {
  search: {
    label: 'Address, city or ZIP code',
    shortLabel: 'Address or ZIP',
    clear: 'Clear search',
    completionCount_one: '{{count}} matching place',
    completionCount_other: '{{count}} matching places',
  },
  myLocation: 'My location',
  searchThisArea: 'Search this area',
  locating: 'Finding your location…',
  loading: 'Looking for free food…',
  showList: 'List',
  showListWithCount_one: 'List · {{count}} site',
  showListWithCount_other: 'List · {{count}} sites',
  showMap: 'Map',
  markers: {
    userLocation: 'Your location',
    searchCenter: 'Search center',
    cluster: '{{count}} sites. Zoom in',
    sharedPosition: '{{count}} sites at this spot',
  },
  calloutOpen: 'Open {{detail}}',
  location: {
    offTitle: 'Location is off',
    requestable:
      'Allow location to see food near you, or type an address above.',
    blocked:
      'Turn it on in Settings to see food near you, or type an address above.',
    blockedInBrowser:
      'Allow it for this website in your browser’s settings, or type an address above.',
    unavailableTitle: 'We can’t find your location',
    unavailable:
      'Check that location is on for this device, or type an address above.',
    allow: 'Allow location',
    openSettings: 'Open Settings',
  },
  notices: {
    notFound: {
      title: 'Place not found',
      message: 'Check the spelling, or try a ZIP code or a city and state.',
    },
    approximate: {
      title: 'Approximate match',
      message:
        'We couldn’t find that exact address. Distances are from the middle of {{label}}.',
    },
    state: {
      title: '{{label}} is a big area',
      message: 'Type a city or ZIP code to see the sites there.',
    },
  },
  offline: {
    withSaved: 'Showing your saved sites. We’ll keep trying.',
    withoutSaved: 'We’ll keep trying to connect.',
  },
};
