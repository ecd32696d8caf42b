import {Platform} from 'react-native';
import Geolocation, {type GeoPosition} from 'react-native-geolocation-service';
import {
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';
import {createNativeLocation} from './nativeLocation';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

const checkMock = checkMultiple as jest.Mock;
const requestMock = requestMultiple as jest.Mock;
const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

afterEach(() => jest.clearAllMocks());

describe('permission on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'blocked'],
    ['unavailable', 'unavailable'],
  ])(
    'reports the status %s as %s without a prompt',
    async (status, expected) => {
      checkMock.mockResolvedValue({[WHEN_IN_USE]: status});

      expect(await createNativeLocation().checkPermission()).toBe(expected);
      expect(requestMock).not.toHaveBeenCalled();
    },
  );

  it('requests foreground location only', async () => {
    await createNativeLocation().requestPermission();

    expect(requestMock).toHaveBeenCalledWith([WHEN_IN_USE]);
  });

  it('is requestable again after Settings resets a refusal', async () => {
    const location = createNativeLocation();
    requestMock.mockResolvedValue({[WHEN_IN_USE]: 'blocked'});
    await location.requestPermission();

    checkMock.mockResolvedValue({[WHEN_IN_USE]: 'denied'});

    expect(await location.checkPermission()).toBe('requestable');
  });
});

describe('permission on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  async function createBlockedLocation() {
    const location = createNativeLocation();
    requestMock.mockResolvedValue({[FINE]: 'blocked', [COARSE]: 'blocked'});
    await location.requestPermission();
    return location;
  }

  it('requests precise and approximate location in one prompt', async () => {
    await createNativeLocation().requestPermission();

    expect(requestMock.mock.calls).toEqual([[[FINE, COARSE]]]);
  });

  it('counts approximate location as granted', async () => {
    requestMock.mockResolvedValue({[FINE]: 'denied', [COARSE]: 'granted'});

    expect(await createNativeLocation().requestPermission()).toBe('granted');
  });

  it('stays blocked when a later check reports denied', async () => {
    const location = await createBlockedLocation();
    checkMock.mockResolvedValue({[FINE]: 'denied', [COARSE]: 'denied'});

    expect(await location.checkPermission()).toBe('blocked');
  });

  it('recovers from blocked when Settings grants the permission', async () => {
    const location = await createBlockedLocation();
    checkMock.mockResolvedValue({[FINE]: 'granted', [COARSE]: 'granted'});

    expect(await location.checkPermission()).toBe('granted');
  });
});

describe('getPosition', () => {
  it('resolves with the coordinates only', async () => {
    getCurrentPosition.mockImplementationOnce(onSuccess =>
      onSuccess({
        coords: {latitude: 39.758, longitude: -84.191, accuracy: 20},
      } as GeoPosition),
    );

    expect(await createNativeLocation().getPosition()).toEqual({
      lat: 39.758,
      lng: -84.191,
    });
  });

  it('passes a timeout and a maximum age, and shows no system dialog', () => {
    createNativeLocation().getPosition();

    expect(getCurrentPosition).toHaveBeenCalledWith(
      expect.any(Function),
      expect.any(Function),
      expect.objectContaining({
        timeout: 15_000,
        maximumAge: 60_000,
        showLocationDialog: false,
      }),
    );
  });

  it("rejects with the library's error code and message", async () => {
    getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
      onError?.({code: 3, message: 'Timed out'}),
    );

    await expect(createNativeLocation().getPosition()).rejects.toThrow(
      'code 3: Timed out',
    );
  });
});

it("opens the app's page in the system settings", async () => {
  await createNativeLocation().openSettings?.();

  expect(openSettings).toHaveBeenCalledWith('application');
});
