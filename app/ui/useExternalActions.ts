import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../common/coordinates';
import {
  buildDirectionsUrl,
  buildEmailUrl,
  buildPhoneUrl,
  type TravelMode,
} from '../common/links';
import {formatPhone} from '../common/resourceFormat';
import {useDeviceServices} from '../services/device/useDeviceServices';
import {showToast} from './showToast';

/** Actions that leave the app. When no other app can take one, its value is copied and a toast says so. */
export function useExternalActions() {
  const {t} = useTranslation();
  const services = useDeviceServices();
  const {openUrl, openWebsite} = services.links;

  async function copyWithNotice(text: string, message: string) {
    try {
      await services.copyText(text);
      showToast({message, icon: 'copy-outline'});
    } catch {
      showToast({message: t('resource.copyFailed'), icon: 'alert-circle'});
    }
  }

  function copyOnFailure(
    attempt: Promise<void>,
    text: string,
    description = text,
  ) {
    return attempt.catch(() =>
      copyWithNotice(text, t('resource.copiedInstead', {value: description})),
    );
  }

  return {
    callPhone: (phone: string) =>
      copyOnFailure(openUrl(buildPhoneUrl(phone)), formatPhone(phone)),
    composeEmail: (email: string) =>
      copyOnFailure(openUrl(buildEmailUrl(email)), email),
    openWebsite: (url: string) =>
      copyOnFailure(openWebsite(url), url, t('resource.link')),
    openDirections(destination: Coordinates, travelMode?: TravelMode) {
      const url = buildDirectionsUrl(destination, travelMode);
      return copyOnFailure(openUrl(url), url, t('resource.link'));
    },
    shareText: (title: string, message: string) =>
      services
        .shareText({title, message})
        .catch(() => copyWithNotice(message, t('resource.copiedText'))),
    copyValue: (value: string) =>
      copyWithNotice(value, t('resource.copied', {value})),
  };
}
