import type {ComponentType, ReactNode, Ref} from 'react';
import type {ScrollView, StyleProp, ViewStyle} from 'react-native';
import type {AxiosAdapter} from 'axios';
import type {Coordinates} from '../../common/coordinates';
import type {Handout} from '../../common/handout';
import type {MapViewProps} from './mapView';

export type Unsubscribe = () => void;

/** `requestable`: the system prompt can be shown. `blocked`: only the system's settings can grant it. */
export type LocationPermission =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export type LocationService = {
  /** Never shows the system prompt. Approximate location counts as granted. */
  checkPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Rejects when no position arrives within the timeout. */
  getPosition(): Promise<Coordinates>;
  /** Undefined where the app cannot open the settings, as in a browser. */
  openSettings?: () => Promise<void>;
};

export type KeyValueStorage = {
  getEntries(): Promise<Record<string, string>>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Reports writes by other instances of the app, such as a second browser tab. `value` is null for a removal. */
  subscribe?: (
    listener: (key: string, value: string | null) => void,
  ) => Unsubscribe;
};

export type NetworkService = {
  /** Calls `listener` with the current status, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type LinkService = {
  /** Hands `url` to the app that handles it. Rejects when there is none. */
  openUrl(url: string): Promise<void>;
  /** Opens an http(s) `url` in the in-app browser. */
  openWebsite(url: string): Promise<void>;
  /** False where `openUrl` cannot detect a missing dialer or mail app. Screens then show copy buttons. */
  detectsMissingHandler: boolean;
};

export type Clock = {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** Calls `listener` whenever the minute may have changed. */
  subscribe(listener: () => void): Unsubscribe;
};

export type TimeInputProps = {
  /** `HH:MM`, from `00:00` to `23:59`. */
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
  hasError?: boolean;
};

/** `value` is `YYYY-MM-DD`. */
export type DateInputProps = TimeInputProps;

export type FormContainerProps = {
  children: ReactNode;
  /** Stays visible below the scrolling content, and above the keyboard. It includes the bottom safe-area inset. */
  footer: ReactNode;
  contentContainerStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollView>;
};

/** Everything that differs between platforms. Each entry point builds one and passes it to `App`. */
export type DeviceServices = {
  api: {baseURL: string; adapter?: AxiosAdapter};
  /** Origin of the website, without a trailing slash. */
  websiteUrl: string;
  /** Prefixes of the URLs that open a screen. Empty disables deep links. */
  linkPrefixes: string[];
  /** Null where no map can be drawn. The list then works alone. */
  MapView: ComponentType<MapViewProps> | null;
  /** A field that shows a time and opens the platform's time picker. */
  TimeInput: ComponentType<TimeInputProps>;
  /** A field that shows a date and opens the platform's date picker. */
  DateInput: ComponentType<DateInputProps>;
  /** Scrolls the focused field clear of the keyboard. */
  FormContainer: ComponentType<FormContainerProps>;
  location: LocationService;
  storage: KeyValueStorage;
  network: NetworkService;
  links: LinkService;
  clock: Clock;
  /** Resolves when the sheet is used or dismissed. Rejects when there is no share sheet. */
  shareText(content: {title: string; message: string}): Promise<void>;
  copyText(text: string): Promise<void>;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** Bytes from a cryptographically secure generator. */
  getRandomBytes(byteCount: number): Uint8Array;
  /** Speaks `message` through the screen reader. */
  announceMessage(message: string): void;
  /** Registers a hardware back button handler, which returns true when it consumed the press. */
  subscribeToBackPress?: (handler: () => boolean) => Unsubscribe;
  /** Until unsubscribed, a browser asks before the tab closes or reloads. */
  confirmBeforeUnload?: () => Unsubscribe;
  /** Moves a browser's keyboard focus into the screen of `routeKey`. A phone does so by itself. */
  focusScreen?: (routeKey: string) => void;
  /** Tells a browser's screen reader which language to speak. */
  setDocumentLanguage?: (language: string) => void;
  /** Undefined where printing is not supported. */
  printHandout?: (handout: Handout) => Promise<void>;
  /** True where people may have no touch screen. Swipe actions then get visible buttons. */
  hasPointerInput: boolean;
  /** Loads the app again after an unexpected error. A browser needs it to repeat a failed module download. */
  reloadApp?: () => void;
  /** Called when the first screen has rendered. */
  hideSplashScreen?: () => void;
};
