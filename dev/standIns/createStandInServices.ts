import {AxiosError, getAdapter, type AxiosAdapter} from 'axios';
import type {
  Clock,
  DeviceServices,
  LocationPermission,
  LocationService,
  NetworkService,
} from '../../app/services/device/deviceServices';
import {systemClock} from '../../app/services/systemClock';
import {createWebServices} from '../../web/createWebServices';
import {createWebStorage} from '../../web/webStorage';
import {POSITIONS, STORAGE_KEY_PREFIX, type Switches} from '../switches';
import {FakeMapView} from './FakeMapView';
import {getSwitches, subscribeToSwitches} from './switchStore';

const SLOW_POSITION_DELAY_MS = 10_000;
const SLOW_NETWORK_DELAY_MS = 4_000;

const PERMISSION_BY_SWITCH: Record<Switches['location'], LocationPermission> = {
  granted: 'granted',
  slow: 'granted',
  failing: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

async function getPermission(): Promise<LocationPermission> {
  return PERMISSION_BY_SWITCH[getSwitches().location];
}

/** Shows `externalAction` in the switch panel, where a phone would open another app. */
async function openOtherApp(externalAction: string): Promise<void> {
  if (getSwitches().otherApps === 'missing') {
    throw new Error(`No app handles "${externalAction}"`);
  }
  window.parent.postMessage({externalAction});
}

const location: LocationService = {
  checkPermission: getPermission,
  requestPermission: getPermission,
  openSettings: () => openOtherApp('Settings'),
  async getPosition() {
    if (getSwitches().location === 'slow') {
      await waitForDelay(SLOW_POSITION_DELAY_MS);
    }
    if (getSwitches().location === 'failing') {
      throw new Error('Position request timed out');
    }
    return POSITIONS[getSwitches().position];
  },
};

const network: NetworkService = {
  subscribe(listener) {
    const reportStatus = () => listener(getSwitches().network !== 'offline');
    reportStatus();
    return subscribeToSwitches(reportStatus);
  },
};

const sendRequest: AxiosAdapter = async config => {
  const {network: condition} = getSwitches();
  if (condition === 'offline' || condition === 'unreachable') {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  if (condition === 'slow') {
    await waitForDelay(SLOW_NETWORK_DELAY_MS);
  }
  return getAdapter('xhr')(config);
};

const clock: Clock = {
  getTime() {
    const {clock: time} = getSwitches();
    return time === 'live' ? systemClock.getTime() : Date.parse(time);
  },
  subscribe(listener) {
    const subscriptions = [
      systemClock.subscribe(listener),
      subscribeToSwitches(listener),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  },
};

/** The services of a phone, controlled by the switches. */
export function createStandInServices(): DeviceServices {
  const {
    websiteUrl,
    TimeInput,
    DateInput,
    FormContainer,
    copyText,
    getRandomBytes,
  } = createWebServices();
  return {
    api: {baseURL: websiteUrl, adapter: sendRequest},
    websiteUrl,
    linkPrefixes: ['freefoodfinder://'],
    MapView: FakeMapView,
    TimeInput,
    DateInput,
    FormContainer,
    location,
    storage: createWebStorage(STORAGE_KEY_PREFIX),
    network,
    links: {
      openUrl: openOtherApp,
      openWebsite: openOtherApp,
      detectsMissingHandler: true,
    },
    clock,
    hasPointerInput: false,
    shareText: ({message}) => openOtherApp(message),
    copyText,
    getLanguageTags: () => [getSwitches().language],
    getRandomBytes,
    announceMessage: announcement => window.parent.postMessage({announcement}),
  };
}
