export const nearby = {
  title: 'Nearby sites',
  resultCount_one: '{{count}} free food site',
  resultCount_other: '{{count}} free food sites',
  savedCount_one: '{{count}} saved site',
  savedCount_other: '{{count}} saved sites',
  siteCount_one: '{{count}} site',
  siteCount_other: '{{count}} sites',
  order: {
    userLocation: 'Closest to you first',
    geocode: 'Closest to {{label}} first',
    mapCenter: 'Closest to the map’s marker first',
    lastCenter: 'Closest to your last search first',
  },
  locatingHint: 'Or type an address above.',
  truncated:
    'These are the closest {{count}}. Zoom in or add a filter to see others.',
  filters: {
    label: 'Filters',
    openNow: 'Open now',
    meals: 'Meals',
    groceries: 'Groceries',
    kids: 'Kids programs',
    day: 'Day',
    language: 'Language',
    clear: 'Clear filters',
  },
  dayPicker: {
    title: 'Pick a day',
    any: 'Any day',
  },
  languagePicker: {
    title: 'Language spoken',
    any: 'Any language',
    noSites: 'Languages appear here once your search finds sites.',
    unlisted_one:
      '{{count}} site lists no languages. It may still speak yours, so call to ask.',
    unlisted_other:
      '{{count}} sites list no languages. They may still speak yours, so call to ask.',
  },
  opensNext: 'Opens next',
  callToCheck: 'Call to check',
  unknownHours_one: '{{count}} more site lists no hours',
  unknownHours_other: '{{count}} more sites list no hours',
  onlyUnknownHours_one: '{{count}} site lists no hours',
  onlyUnknownHours_other: '{{count}} sites list no hours',
  empty: {
    noSearch: {
      title: 'Where should we look?',
      message: 'Type an address, city or ZIP code to see free food nearby.',
    },
    zoomedOut: {
      title: 'Zoom in to see food sites',
      message: 'Or type an address, city or ZIP code.',
    },
    outsideUs: {
      title: 'Free food sites are listed for the US only',
      message: 'Type a US address, city or ZIP code.',
    },
    offline: {
      title: 'No saved sites to show',
      message:
        'You can still call to ask about food near you. The call is free.',
    },
    noResults: {
      title: 'No free food sites found here yet',
      message:
        'We looked within {{radius}}. Try a bigger area, or make a free call to ask about food near you.',
    },
    noMatches: {
      title: 'No sites match these filters',
      message:
        'We looked within {{radius}}. Try a bigger area or fewer filters.',
    },
    nothingOpen: {
      title: 'Nothing is listed as open right now',
      titleOnDate: 'Nothing is listed as open on {{date}}',
      titleToday: 'Nothing else is listed as open today',
    },
    atLimit:
      'We looked within {{radius}}. Call to ask about food near you. The call is free.',
  },
  widen: 'Search a wider area',
  widenToLimit: 'Search within {{radius}}',
  returnToResults: 'Back to my results',
};
