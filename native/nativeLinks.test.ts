import {Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {nativeLinks} from './nativeLinks';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: {open: jest.fn()},
}));

const WEBSITE = 'https://pantry.example.org';

afterEach(() => jest.clearAllMocks());

describe('openUrl', () => {
  it('opens the URL without calling canOpenURL', async () => {
    await nativeLinks.openUrl('tel:+19375550123');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+19375550123');
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });

  it('rejects when no app handles the URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));

    await expect(
      nativeLinks.openUrl('mailto:pantry@example.org'),
    ).rejects.toThrow('No handler');
  });
});

describe('openWebsite', () => {
  it('opens the in-app browser', async () => {
    await nativeLinks.openWebsite(WEBSITE);

    expect(InAppBrowser.open).toHaveBeenCalledWith(
      WEBSITE,
      expect.objectContaining({animated: true, modalEnabled: true}),
    );
    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('falls back to the system browser', async () => {
    jest
      .mocked(InAppBrowser.open)
      .mockRejectedValueOnce(new Error('No activity'));

    await nativeLinks.openWebsite(WEBSITE);

    expect(Linking.openURL).toHaveBeenCalledWith(WEBSITE);
  });

  it('rejects when neither browser opens', async () => {
    jest
      .mocked(InAppBrowser.open)
      .mockRejectedValueOnce(new Error('No activity'));
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));

    await expect(nativeLinks.openWebsite(WEBSITE)).rejects.toThrow(
      'No handler',
    );
  });
});
