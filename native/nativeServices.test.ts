import {AccessibilityInfo, BackHandler, Share} from 'react-native';
import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import {nativeServices} from './nativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-inappbrowser-reborn', () => ({}));
jest.mock('react-native-keyboard-controller', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'es-MX'}, {languageTag: 'en-US'}],
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () => ({}));

describe('shareText', () => {
  const content = {title: 'Eastside Pantry', message: '12 Oak St'};

  it('passes the title as the subject, and resolves when the sheet is dismissed', async () => {
    jest
      .spyOn(Share, 'share')
      .mockResolvedValueOnce({action: 'dismissedAction'});

    await nativeServices.shareText(content);

    expect(Share.share).toHaveBeenCalledWith(content, {
      subject: 'Eastside Pantry',
    });
  });

  it('rejects when the sheet cannot open', async () => {
    jest
      .spyOn(Share, 'share')
      .mockRejectedValueOnce(new Error('No share sheet'));

    await expect(nativeServices.shareText(content)).rejects.toThrow(
      'No share sheet',
    );
  });
});

describe('copyText', () => {
  it('writes to the clipboard', async () => {
    await nativeServices.copyText('(937) 555-0123');

    expect(Clipboard.setString).toHaveBeenCalledWith('(937) 555-0123');
  });

  it('rejects when the clipboard throws', async () => {
    jest.mocked(Clipboard.setString).mockImplementationOnce(() => {
      throw new Error('No clipboard');
    });

    await expect(nativeServices.copyText('text')).rejects.toThrow(
      'No clipboard',
    );
  });
});

it('lists the language tags in order of preference', () => {
  expect(nativeServices.getLanguageTags()).toEqual(['es-MX', 'en-US']);
});

it('takes random bytes from crypto.getRandomValues', () => {
  const getRandomValues = jest.spyOn(crypto, 'getRandomValues');

  const bytes = nativeServices.getRandomBytes(16);

  expect(bytes).toHaveLength(16);
  expect(getRandomValues).toHaveReturnedWith(bytes);
});

it('queues an announcement behind current speech', () => {
  nativeServices.announceMessage('24 free food sites');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('24 free food sites', {queue: true});
});

it('registers a back button handler until it is unsubscribed', () => {
  const handleBackPress = () => true;
  const remove = jest.fn();
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValueOnce({remove});

  const unsubscribe = nativeServices.subscribeToBackPress?.(handleBackPress);
  unsubscribe?.();

  expect(BackHandler.addEventListener).toHaveBeenCalledWith(
    'hardwareBackPress',
    handleBackPress,
  );
  expect(remove).toHaveBeenCalled();
});

it('fades the splash screen out', () => {
  nativeServices.hideSplashScreen?.();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
