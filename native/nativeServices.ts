import 'react-native-get-random-values';
import {AccessibilityInfo, BackHandler, Share} from 'react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import {getLocales} from 'react-native-localize';
import type {DeviceServices} from '../app/services/device/deviceServices';
import {systemClock} from '../app/services/systemClock';
import {NativeMapView} from './map/NativeMapView';
import {NativeDateInput} from './NativeDateInput';
import {NativeFormContainer} from './NativeFormContainer';
import {nativeLinks} from './nativeLinks';
import {createNativeLocation} from './nativeLocation';
import {createNativeNetwork} from './nativeNetwork';
import {createNativeStorage} from './nativeStorage';
import {NativeTimeInput} from './NativeTimeInput';
import {apiBaseUrl, websiteUrl} from './serverUrls';

/** Installed by react-native-get-random-values. */
declare const crypto: {getRandomValues(bytes: Uint8Array): Uint8Array};

export const nativeServices: DeviceServices = {
  api: {baseURL: apiBaseUrl},
  websiteUrl,
  linkPrefixes: ['freefoodfinder://'],
  MapView: NativeMapView,
  TimeInput: NativeTimeInput,
  DateInput: NativeDateInput,
  FormContainer: NativeFormContainer,
  location: createNativeLocation(),
  storage: createNativeStorage(),
  network: createNativeNetwork(),
  links: nativeLinks,
  clock: systemClock,
  hasPointerInput: false,

  async shareText({title, message}) {
    // Android takes an e-mail's subject from `title`, and iOS from `subject`.
    await Share.share({title, message}, {subject: title});
  },

  async copyText(text) {
    Clipboard.setString(text);
  },

  getLanguageTags: () => getLocales().map(locale => locale.languageTag),

  getRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),

  announceMessage(message) {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  },

  subscribeToBackPress(handler) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handler,
    );
    return () => subscription.remove();
  },

  hideSplashScreen() {
    BootSplash.hide({fade: true});
  },
};
