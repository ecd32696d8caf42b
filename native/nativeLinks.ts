import {Linking} from 'react-native';
import {
  InAppBrowser,
  type InAppBrowserOptions,
} from 'react-native-inappbrowser-reborn';
import type {LinkService} from '../app/services/device/deviceServices';

// Passing any options discards the library's defaults, so the first three repeat them.
const BROWSER_OPTIONS: InAppBrowserOptions = {
  animated: true,
  modalEnabled: true,
  dismissButtonStyle: 'close',
  showTitle: true,
  // Otherwise Android closes the page when the user switches to another app.
  showInRecents: true,
};

export const nativeLinks: LinkService = {
  detectsMissingHandler: true,

  // `canOpenURL` is false for undeclared schemes, whereas `openURL` rejects only when no app handles the URL.
  openUrl: url => Linking.openURL(url),

  async openWebsite(url) {
    try {
      await InAppBrowser.open(url, BROWSER_OPTIONS);
    } catch {
      await Linking.openURL(url);
    }
  },
};
