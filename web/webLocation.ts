import type {Coordinates} from '../app/common/coordinates';
import type {
  LocationPermission,
  LocationService,
} from '../app/services/device/deviceServices';

const POSITION_OPTIONS: PositionOptions = {timeout: 15_000, maximumAge: 60_000};

const PERMISSION_BY_STATE: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

function getPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      reject,
      POSITION_OPTIONS,
    );
  });
}

export function createWebLocation(): LocationService {
  // After a one-time grant, Safari and Firefox go on reporting `prompt`.
  let isGrantedForPage = false;

  async function checkPermission(): Promise<LocationPermission> {
    if (!window.isSecureContext) {
      return 'unavailable';
    }
    const {state} = await navigator.permissions.query({name: 'geolocation'});
    return state === 'prompt' && isGrantedForPage
      ? 'granted'
      : PERMISSION_BY_STATE[state];
  }

  return {
    checkPermission,
    getPosition,
    // A browser shows its prompt only for a position request.
    async requestPermission() {
      isGrantedForPage = await getPosition().then(
        () => true,
        (error: GeolocationPositionError) =>
          error.code !== error.PERMISSION_DENIED,
      );
      return checkPermission();
    },
  };
}
