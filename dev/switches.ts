import type {Coordinates} from '../app/common/coordinates';

export const POSITIONS = {
  dayton: {lat: 39.7589, lng: -84.1916},
  newYork: {lat: 40.7143, lng: -74.006},
  philadelphia: {lat: 39.9524, lng: -75.1636},
  seattle: {lat: 47.6062, lng: -122.3321},
  ruralNevada: {lat: 38.8, lng: -116.4},
  london: {lat: 51.5072, lng: -0.1276},
} satisfies Record<string, Coordinates>;

/** The values of each switch, with their labels. */
export const SWITCH_OPTIONS = {
  position: {
    dayton: 'Dayton',
    newYork: 'New York',
    philadelphia: 'Philadelphia',
    seattle: 'Seattle',
    ruralNevada: 'Rural Nevada',
    london: 'London, UK',
  } satisfies Record<keyof typeof POSITIONS, string>,
  location: {
    granted: 'Granted',
    slow: 'Granted, slow',
    failing: 'Granted, no signal',
    denied: 'Denied',
    blocked: 'Blocked',
    unavailable: 'Unavailable',
  },
  network: {
    online: 'Online',
    slow: 'Slow',
    unreachable: 'Server unreachable',
    offline: 'Airplane mode',
  },
  clock: {
    live: 'Real time',
    '2027-01-12T10:00:00-05:00': 'Tuesday 10 AM Eastern',
    '2027-01-12T12:45:00-05:00': 'Tuesday 12:45 PM Eastern',
    '2027-01-12T21:00:00-05:00': 'Tuesday 9 PM Eastern',
    '2027-01-16T09:30:00-05:00': 'Saturday 9:30 AM Eastern',
  },
  otherApps: {
    installed: 'Installed',
    missing: 'No dialer, mail or share sheet',
  },
  language: {en: 'English', es: 'Spanish'},
  textSize: {'100': '100%', '150': '150%', '200': '200%'},
  theme: {light: 'Light', dark: 'Dark'},
  device: {
    phone: 'Phone, 390 pt',
    smallPhone: 'Phone, 320 pt',
    tablet: 'Tablet',
  },
};

export type SwitchName = keyof typeof SWITCH_OPTIONS;

/** `clock` is `live` or any ISO instant. */
export type Switches = {
  [Name in Exclude<SwitchName, 'clock'>]: keyof (typeof SWITCH_OPTIONS)[Name];
} & {clock: string};

export const DEFAULT_SWITCHES: Switches = {
  position: 'dayton',
  location: 'granted',
  network: 'online',
  clock: 'live',
  otherApps: 'installed',
  language: 'en',
  textSize: '100',
  theme: 'light',
  device: 'phone',
};

/** In points. */
export const DEVICES = {
  phone: {width: 390, height: 844, topInset: 50, bottomInset: 34},
  smallPhone: {width: 320, height: 568, topInset: 20, bottomInset: 0},
  tablet: {width: 1024, height: 768, topInset: 24, bottomInset: 20},
};

/** Keeps the preview's stored records apart from those of the website, which has the same origin. */
export const STORAGE_KEY_PREFIX = 'phone-preview:';

export function parseSwitches(queryString: string): Switches {
  return {
    ...DEFAULT_SWITCHES,
    ...Object.fromEntries(new URLSearchParams(queryString)),
  };
}

/** The page that runs the app. `path` is the deep link that it opens. */
export function buildScreenUrl(switches: Switches, path = '/'): string {
  return `/dev/screen.html?${new URLSearchParams({...switches, path})}`;
}
