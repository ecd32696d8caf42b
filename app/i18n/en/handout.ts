export const handout = {
  title: 'Make a handout',
  open: 'Handout',
  openLabel: 'Handout: share or print a list of sites',
  intro:
    'Pick up to {{limit}} sites. The handout never shows the address you searched.',
  language: 'Handout language',
  selection: 'Picked: {{selectedCount}}',
  selectFirst: 'Pick the first {{limit}}',
  selectAll: 'Pick all',
  clear: 'Clear',
  limitReached: 'A handout holds up to {{limit}} sites.',
  selectionRequired: 'Pick at least one site first.',
  share: 'Share',
  print: 'Print',
  printFailed: 'We couldn’t print. Try sharing it instead.',
  empty: {
    title: 'No sites to pick from',
    message: 'Search an area or save some sites first.',
  },
  sheet: {
    title: 'Free food near you',
    subtitle: 'As of {{date}}. Hours can change, so call first if you can.',
    qrCodeCaption: 'Scan for directions and current hours',
    footer: 'Need more help? Call {{number}}. It’s free.',
    noStreet: 'No street listed ({{area}}). On a map: {{position}}',
    staleWarningWithoutPhone:
      'Not checked in over a year. Ask {{number}} first.',
    staleWarning: 'Not checked in over a year. Call first.',
  },
};
