import {Platform} from 'react-native';
import Geolocation, {type GeoOptions} from 'react-native-geolocation-service';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {Coordinates} from '../app/common/coordinates';
import type {
  LocationPermission,
  LocationService,
} from '../app/services/device/deviceServices';

const POSITION_OPTIONS: GeoOptions = {
  // Android's lower accuracies do not use GPS, so they fail without a network connection.
  accuracy: {android: 'high', ios: 'hundredMeters'},
  timeout: 15_000,
  maximumAge: 60_000,
  // Closing Android's "turn on location" dialog counts as a return to the app, which would request a position again.
  showLocationDialog: false,
  forceRequestLocation: true,
};

function getPlatformPermissions(): Permission[] {
  // Android offers the choice between precise and approximate location only when both are requested together.
  return Platform.OS === 'android'
    ? [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
}

function combineStatuses(
  statusByPermission: Record<string, PermissionStatus>,
): LocationPermission {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  if (statuses.includes(RESULTS.DENIED)) {
    return 'requestable';
  }
  return statuses.includes(RESULTS.BLOCKED) ? 'blocked' : 'unavailable';
}

function getPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      ({code, message}) =>
        reject(
          new Error(`Position request failed with code ${code}: ${message}`),
        ),
      POSITION_OPTIONS,
    );
  });
}

export function createNativeLocation(): LocationService {
  // On Android only a request reports `blocked`. A later check would turn it back into `requestable`.
  let isBlockedOnAndroid = false;

  return {
    async checkPermission() {
      const permission = combineStatuses(
        await checkMultiple(getPlatformPermissions()),
      );
      isBlockedOnAndroid &&= permission === 'requestable';
      return isBlockedOnAndroid ? 'blocked' : permission;
    },

    async requestPermission() {
      const permission = combineStatuses(
        await requestMultiple(getPlatformPermissions()),
      );
      isBlockedOnAndroid =
        Platform.OS === 'android' && permission === 'blocked';
      return permission;
    },

    getPosition,

    openSettings: () => openSettings('application'),
  };
}
