import type {Coordinates} from './coordinates';

export type TravelMode = 'walking' | 'transit';

/** The link has no origin: Google Maps starts from the current location, which the app never passes on. */
export function buildDirectionsUrl(
  {lat, lng}: Coordinates,
  travelMode?: TravelMode,
): string {
  const url = `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
  return travelMode ? `${url}&travelmode=${travelMode}` : url;
}

export function buildPhoneUrl(phone: string): string {
  return `tel:${phone}`;
}

/** Encodes both halves of `email`, so that it cannot add a header such as `?bcc=`. */
export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function buildResourceUrl(
  websiteUrl: string,
  resourceId: string,
): string {
  return `${websiteUrl}/site/${encodeURIComponent(resourceId)}`;
}
