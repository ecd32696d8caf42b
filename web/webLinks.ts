import type {LinkService} from '../app/services/device/deviceServices';

async function openUrl(url: string): Promise<void> {
  // A `tel:` or `mailto:` URL would leave a new tab blank.
  const target = /^https?:/i.test(url) ? '_blank' : '_self';
  window.open(url, target, 'noreferrer');
}

export const webLinks: LinkService = {
  openUrl,
  openWebsite: openUrl,
  detectsMissingHandler: false,
};
