import type {DeviceServices} from '../app/services/device/deviceServices';
import {systemClock} from '../app/services/systemClock';
import {createAnnouncer} from './createAnnouncer';
import {WebMapView} from './map/WebMapView';
import {WebDateInput, WebTimeInput} from './PickerInput';
import {createScreenFocusHandler} from './screenFocus';
import {WebFormContainer} from './WebFormContainer';
import {webLinks} from './webLinks';
import {createWebLocation} from './webLocation';
import {webNetwork} from './webNetwork';
import {createWebStorage} from './webStorage';

function supportsWebGl(): boolean {
  return document.createElement('canvas').getContext('webgl2') !== null;
}

export function createWebServices(): DeviceServices {
  const {origin} = window.location;
  return {
    api: {baseURL: origin},
    websiteUrl: origin,
    linkPrefixes: [origin],
    MapView: supportsWebGl() ? WebMapView : null,
    TimeInput: WebTimeInput,
    DateInput: WebDateInput,
    FormContainer: WebFormContainer,
    location: createWebLocation(),
    storage: createWebStorage('free-food-finder:'),
    network: webNetwork,
    links: webLinks,
    clock: systemClock,
    hasPointerInput: true,
    // Where the browser lacks either API, the TypeError becomes the rejection that the app expects.
    shareText: async ({title, message}) => {
      await navigator.share({title, text: message}).catch(ignoreDismissal);
    },
    copyText: async text => navigator.clipboard.writeText(text),
    getLanguageTags: () => [...navigator.languages],
    getRandomBytes: byteCount =>
      crypto.getRandomValues(new Uint8Array(byteCount)),
    announceMessage: createAnnouncer(),
    async printHandout(handout) {
      const {printHandout} = await import('./handout/printHandout');
      await printHandout(handout);
    },
    confirmBeforeUnload,
    focusScreen: createScreenFocusHandler(),
    setDocumentLanguage(language) {
      document.documentElement.lang = language;
    },
    reloadApp: () => window.location.reload(),
  };
}

function confirmBeforeUnload() {
  const preventUnload = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}

function ignoreDismissal(error: DOMException): void {
  if (error.name !== 'AbortError') {
    throw error;
  }
}
