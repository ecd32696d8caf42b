export const settings = {
  title: 'Settings',
  mySuggestions: 'My suggestions',
  addResource: 'Add a missing site',
  draftCount_one: '{{count}} draft',
  draftCount_other: '{{count}} drafts',
  language: 'Language',
  unit: 'Distance',
  units: {
    mi: 'Miles (mi)',
    km: 'Kilometers (km)',
  },
  about: 'About',
  yourData: 'Your data',
  website: 'Also on the web: {{host}}',
  version: 'Version {{version}}',
  clearData: {
    label: 'Clear all my data',
    title: 'Clear all your data?',
    message:
      'This removes your saved sites, drafts and settings from this device. You won’t be able to withdraw suggestions you already sent.',
    confirm: 'Clear everything',
    done: 'Your data was cleared.',
    failed: 'We couldn’t clear everything. Please try again.',
  },
  privacy: {
    title: 'Privacy',
    summaryTitle: 'Private by design',
    summary:
      'No account and no ads. Your location is never stored on a server.',
    account: {
      title: 'No account',
      message: 'We never ask who you are. There are no ads and no tracking.',
    },
    location: {
      title: 'Your location is never stored on a server',
      message:
        'To find sites, we send the area you’re looking at, rounded to about a block, or the place you typed. Our server answers and forgets it.',
    },
    device: {
      title: 'What stays on this device',
      message:
        'Your saved sites, suggestions, settings and the last area you searched. You can clear them all in Settings.',
    },
    suggestions: {
      title: 'Suggestions have no name on them',
      message:
        'They carry a random code so that you can check on them or withdraw them. The people who review them never see it.',
    },
    otherApps: {
      title: 'Maps and directions',
      message:
        'In the phone app, Apple or Google draws the map. Directions open in Google Maps. Those companies have their own privacy rules.',
    },
  },
  credits: {
    title: 'Data credits',
    listings: {
      title: 'Food sites',
      message:
        'Listings come from food banks, public agencies, OpenStreetMap and people like you. Each site’s page names its source.',
    },
    openStreetMap: 'Some listings and the website’s map. ODbL.',
    protomaps: 'The website’s map tiles.',
    geoNames: 'Cities and ZIP codes. CC BY 4.0.',
    census: 'Streets and state outlines. Public domain.',
    figtree: 'Typeface. SIL Open Font License.',
    ionicons: 'Icons. MIT License.',
  },
};
